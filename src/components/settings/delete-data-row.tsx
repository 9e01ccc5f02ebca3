import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useFormatter } from '@/hooks/use-formatter';
import { useServices } from '@/hooks/use-services';
import { deleteAllData } from '@/services/settings/delete-all-data';
import { hideToast, reportSaveFailure } from '@/stores/toast-store';

export function DeleteDataRow(): ReactElement {
  const { t } = useFormatter();
  const services = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = (): void => setIsConfirming(false);

  function confirmDeletion(): void {
    closeSheet();
    // An open Undo would bring a place back.
    hideToast();
    deleteAllData(services).catch(reportSaveFailure);
  }

  return (
    <>
      <ListRow
        isDestructive
        icon={Trash}
        label={t('settings.deleteData.label')}
        accessory={null}
        onPress={() => setIsConfirming(true)}
        testID="settings-delete-data"
      />
      <Sheet title={t('settings.deleteData.title')} isOpen={isConfirming} onClose={closeSheet}>
        <Text variant="detail" className="px-2 pb-2">
          {t('settings.deleteData.description')}
        </Text>
        <Button
          variant="destructive"
          label={t('settings.deleteData.label')}
          onPress={confirmDeletion}
          testID="confirm-delete-data"
        />
        <Button variant="secondary" label={t('common.cancel')} onPress={closeSheet} />
      </Sheet>
    </>
  );
}
