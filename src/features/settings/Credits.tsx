import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { View } from 'react-native';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { CREDITS } from './credits-list';

export function Credits() {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Row
        icon={Info}
        label="Credits"
        detail="Map data, type and open-source software"
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title="Credits" onClose={() => setOpen(false)}>
          <View>
            {CREDITS.map(([label, detail]) => (
              <Row key={label} label={label} detail={detail} />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
