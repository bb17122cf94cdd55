import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { deleteAllData } from '@/state/delete-all';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { Row } from '@/ui/Row';

const WARNING =
  'Every workout, favorite, privacy zone, street map and setting in this app will be deleted. ' +
  'The originals that you imported are not touched. This cannot be undone.';

export function DeleteAllRow() {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Row icon={Trash} tone="danger" label="Delete all data" onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmSheet
          title="Delete all data?"
          message={WARNING}
          action="Delete everything"
          onConfirm={deleteAllData}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
