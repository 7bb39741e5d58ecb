import { text } from '@leads/contract/api/fields';
import { role } from '@leads/contract/catalogue/vocabulary';
import { conventions, type ImportRequest } from '@leads/contract/intake/operator-routes';
import { parse, YAMLError } from 'yaml';
import { z } from 'zod';
import { Refusal } from '../../refusal';

const oneOrMore = <Item extends z.ZodType>(item: Item): z.ZodType<z.output<Item>[]> =>
  z.preprocess((given) => (Array.isArray(given) ? given : [given]), z.array(item).min(1));

const name = text(200).min(1);

const pattern = z.string().transform((source, { addIssue }) => {
  try {
    return new RegExp(source, 'i');
  } catch (error) {
    addIssue((error as SyntaxError).message);
    return z.NEVER;
  }
});

const ruleOptions = z
  .strictObject({
    column: oneOrMore(name).optional(),
    join: z.string().optional(),
    constant: z.string().optional(),
    optional: z.stringbool().optional(),
    unknown: oneOrMore(z.string()).optional(),
    split: oneOrMore(z.string().min(1)).optional(),
    matching: pattern.optional(),
    values: z.record(z.string(), z.string()).optional(),
    unit: z.coerce.number().positive().optional(),
  })
  .refine(
    ({ column, constant }) => (column === undefined) !== (constant === undefined),
    'Give either a column or a constant',
  );
export type Rule = z.infer<typeof ruleOptions>;

/** The first of a field's rules that gives a value wins. */
const field = oneOrMore(
  z.preprocess((given) => (typeof given === 'string' ? { column: given } : given), ruleOptions),
);

function optionalFields<const Name extends string>(
  names: Name[],
): Record<Name, z.ZodOptional<typeof field>> {
  const entries = names.map((name) => [name, field.optional()]);
  return Object.fromEntries(entries) as Record<Name, z.ZodOptional<typeof field>>;
}

const whereabouts = optionalFields([
  'address',
  'town',
  'region',
  'postalCode',
  'county',
  'lat',
  'lon',
]);

export const optionalProjectFields = {
  ...optionalFields(['value', 'valueMin', 'valueMax', 'currency', 'buildingType']),
  ...optionalFields(['bidDate', 'bidTime', 'description']),
  ...whereabouts,
};

const mappingFile = z
  .strictObject({
    name: name.optional(),
    title: name.optional(),
    sheet: name.optional(),
    records: name.regex(/^[^.]+(?:\.[^.]+)*$/, 'Give a path like result.records').optional(),
    ...conventions.shape,
    idPrefix: text(100).optional(),
    key: oneOrMore(name).optional(),
    project: z.strictObject({
      id: field.optional(),
      title: field,
      stage: field,
      ...optionalProjectFields,
    }),
    firms: z
      .array(
        z.strictObject({
          role,
          name: field,
          ...optionalFields(['phone', 'website']),
          ...whereabouts,
        }),
      )
      .default([]),
  })
  .refine(
    ({ key, project }) => (key === undefined) !== (project.id === undefined),
    'Give either project.id, or key with the columns that tell rows apart',
  );

export type Mapping = z.infer<typeof mappingFile> & {
  name: string;
  title: string;
  idPrefix: string;
};

function parseYaml(yaml: string): unknown {
  try {
    // Every value stays text, so that a code such as 01 is not read as a number.
    return parse(yaml, { schema: 'failsafe' });
  } catch (error) {
    if (!(error instanceof YAMLError || error instanceof ReferenceError)) throw error;
    throw new Refusal('invalid', `The mapping is not YAML: ${error.message}`);
  }
}

export function parseMapping(given: NonNullable<ImportRequest['mapping']>): Mapping {
  const { data, error } = mappingFile.safeParse(parseYaml(given.yaml), {
    error: ({ input }) => (input === undefined ? 'This is needed' : undefined),
  });
  if (error) throw new Refusal('invalid', `The mapping is not valid:\n${z.prettifyError(error)}`);
  // Two publishers may both number their projects from 1.
  const { name = given.name, title = name, idPrefix = `${name}-` } = data;
  return { ...data, name, title, idPrefix };
}

/** For a table whose headers are the field names. */
export const plainMapping: Mapping = {
  name: '',
  title: '',
  idPrefix: '',
  firms: [],
  project: {
    id: [{ column: ['id'] }],
    title: [{ column: ['title'] }],
    stage: [{ column: ['stage'] }],
    ...Object.fromEntries(
      Object.keys(optionalProjectFields).map((name) => [
        name,
        [{ column: [name], optional: true }],
      ]),
    ),
  },
};

export function columnsOf({ key = [], project, firms }: Mapping): {
  needed: string[];
  all: string[];
} {
  const rules = [project, ...firms.map(({ role: _, ...fields }) => fields)]
    .flatMap((fields) => Object.values<Rule[]>(fields))
    .flat();
  const named = (some: Rule[]): string[] => [
    ...new Set([...key, ...some.flatMap(({ column = [] }) => column)]),
  ];
  return { needed: named(rules.filter(({ optional }) => !optional)), all: named(rules) };
}
