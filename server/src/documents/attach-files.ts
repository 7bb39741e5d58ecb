import { basename, join } from 'node:path';
import { errorStatuses } from '@leads/contract/api/errors';
import type { DocumentType, ProjectDocument } from '@leads/contract/documents/document';
import {
  documentOperatorRoutes as routes,
  type Attachment,
} from '@leads/contract/documents/operator-routes';
import type { Operator } from '../cli/operator';
import { printable } from '../cli/output';
import { Refusal } from '../refusal';
import { inferTitle, inferType } from './file-names';
import { scanFolder } from './folder';
import { uploadPdf } from './upload-pdf';
import { waitForIndexing } from './wait-for-indexing';

export interface Details {
  type?: DocumentType;
  issued?: string;
  title?: string;
}

interface Pdf {
  projectId: string;
  file: string;
  type: DocumentType;
  title: string;
}

interface Rejection {
  file: string;
  message: string;
}

export interface AttachReport {
  documents: (ProjectDocument & Attachment & { file: string })[];
  /** Files that were refused, or stored but not indexed. */
  rejected: Rejection[];
  unmatchedFolders: string[];
  /** In a project's folder, but not PDFs. */
  skippedFiles: string[];
}

function described(projectId: string, file: string, name: string): Pdf {
  return { projectId, file, type: inferType(name), title: inferTitle(name) };
}

async function projectExists({ call }: Operator, id: string): Promise<boolean> {
  try {
    await call(routes.list, { params: { id } });
    return true;
  } catch (error) {
    if (error instanceof Refusal && ['not_found', 'invalid'].includes(error.code)) return false;
    throw error;
  }
}

async function attachAll(
  operator: Operator,
  pdfs: Pdf[],
  details: Details,
): Promise<Pick<AttachReport, 'documents' | 'rejected'>> {
  const attached: (Attachment & { file: string })[] = [];
  const rejected: Rejection[] = [];
  for (const [index, { projectId, file, type, title }] of pdfs.entries()) {
    console.error(printable(`[${index + 1}/${pdfs.length}] ${file}`));
    try {
      const { hash } = await uploadPdf(operator, file);
      const body = {
        hash,
        title: details.title ?? title,
        type: details.type ?? type,
        issuedAt: details.issued,
      };
      attached.push({
        file,
        ...(await operator.call(routes.attach, { params: { id: projectId }, body })),
      });
    } catch (error) {
      // A server that is down would fail every other file too.
      if (!(error instanceof Refusal) || errorStatuses[error.code] >= 500) throw error;
      rejected.push({ file, message: error.message });
    }
  }

  const settled = await waitForIndexing(
    operator,
    attached.map(({ id }) => id),
  );
  const byId = new Map(settled.map((document) => [document.id, document]));
  const documents = attached.flatMap((attachment) => {
    const document = byId.get(attachment.id);
    return document ? { ...document, ...attachment } : [];
  });
  for (const { file, failure } of documents) if (failure) rejected.push({ file, message: failure });
  return { documents: documents.filter(({ indexed }) => indexed), rejected };
}

type Attached = AttachReport['documents'][number];

/** What the operator states wins over what a known file was first given. */
async function correct({ call }: Operator, known: Attached, details: Details): Promise<Attached> {
  const { id, projectId, hash } = known;
  const { type = known.type, title = known.title, issued: issuedAt = known.issuedAt } = details;
  const body = { id, hash, type, title, issuedAt };
  return { ...known, ...body, ...(await call(routes.attach, { params: { id: projectId }, body })) };
}

export async function attachFiles(
  operator: Operator,
  projectId: string,
  files: string[],
  details: Details,
): Promise<AttachReport> {
  if (!(await projectExists(operator, projectId))) {
    throw new Refusal('not_found', `No project has the id ${projectId}`);
  }
  const pdfs = files.map((file) => described(projectId, file, basename(file)));
  const { documents, rejected } = await attachAll(operator, pdfs, details);
  for (const [index, document] of documents.entries()) {
    if (document.outcome === 'unchanged')
      documents[index] = await correct(operator, document, details);
  }
  return { documents, rejected, unmatchedFolders: [], skippedFiles: [] };
}

export async function attachFolder(
  operator: Operator,
  root: string,
  details: Details,
): Promise<AttachReport> {
  const { folders, strays } = await scanFolder(root);
  const pdfs: Pdf[] = [];
  const unmatchedFolders: string[] = [];
  const skippedFiles: string[] = [];
  for (const { projectId, path, pdfs: names, others } of folders) {
    if (!(await projectExists(operator, projectId))) {
      unmatchedFolders.push(projectId);
      continue;
    }
    for (const name of names) pdfs.push(described(projectId, join(path, name), name));
    for (const name of others) skippedFiles.push(join(path, name));
  }
  const { documents, rejected } = await attachAll(operator, pdfs, details);
  const message = "Not in a subfolder named by a project's id";
  return {
    documents,
    rejected: [...strays.map((file) => ({ file, message })), ...rejected],
    unmatchedFolders,
    skippedFiles,
  };
}
