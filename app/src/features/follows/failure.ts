import { router } from 'expo-router';
import { errorMessage, hasCode } from '../../api/errors';
import { showToast } from '../../ui/toast';

export function explainFailure(error: Error): void {
  if (hasCode(error, 'cancelled')) return;
  const manage = { label: 'Manage', onPress: () => router.navigate('/following') };
  showToast(errorMessage(error), hasCode(error, 'limit_reached') ? manage : undefined);
}
