import type { ReactElement } from 'react';
import { useBrands } from '../../api/brands';
import { Notice } from '../../ui/notice';

export function ApplyingNotice(): ReactElement | null {
  if (!useBrands().data?.isApplying) return null;
  return <Notice message="Still counting after a change to your products." />;
}
