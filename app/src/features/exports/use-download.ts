import { errorMessage } from '../../api/errors';
import { useExport, type FileRoute } from '../../api/exports';
import { useIsOnline } from '../../api/online';
import type { CallOptions } from '../../api/transport';
import { showToast } from '../../ui/toast';

const NAME_CHARACTERS = 60;

interface Download {
  onPress: () => void;
  disabled: boolean;
}

/** Without what a file system or a file address would read as something else. */
function fileName(title: string, extension: string): string {
  const words = title.replace(/[\s\p{Cc}/\\:*?"<>|%#.]+/gu, ' ');
  return `${[...words].slice(0, NAME_CHARACTERS).join('').trim() || 'Export'}.${extension}`;
}

/** Props for a button that saves a route's file. It is disabled until there is an `input`. */
export function useDownload<R extends FileRoute>(
  route: R,
  input: CallOptions<R> | undefined,
  [title, extension]: [title: string, extension: string],
): Download {
  const { mutate, isPending } = useExport(route, (error) => showToast(errorMessage(error)));
  return {
    onPress: () => input && mutate({ name: fileName(title, extension), input }),
    disabled: !useIsOnline() || !input || isPending,
  };
}
