import CircleHelp from 'lucide-react-native/icons/circle-question-mark';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { errorMessage } from '@/core/error-message';
import { pickFiles } from '@/platform/files';
import { addStreetMap, useBasemap } from '@/state/basemap';
import { Banner } from '@/ui/Banner';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { ExtractSheet } from './ExtractSheet';
import { StreetMapRow } from './StreetMapRow';

export function StreetMapsSection() {
  const maps = useBasemap(({ streetMaps }) => streetMaps);
  const unreadable = useBasemap(({ error }) => error);
  const [adding, setAdding] = useState<string | null>(null);
  const [refusal, setRefusal] = useState<string | null>(null);
  const [helping, setHelping] = useState(false);

  async function add() {
    let subject = 'The map';
    try {
      const [file] = await pickFiles({ multiple: false });
      if (!file) return;
      subject = `“${file.path}”`;
      setRefusal(null);
      setAdding(subject);
      await addStreetMap(file).finally(() => file.release?.());
    } catch (error) {
      setRefusal(`${subject} was not added. ${errorMessage(error)}`);
    }
    setAdding(null);
  }

  return (
    <Section title="Street maps">
      {unreadable && <Banner problem message={`Street maps could not be read. ${unreadable}`} />}
      {maps.map((map) => (
        <StreetMapRow key={map.id} map={map} />
      ))}
      <Row
        icon={Plus}
        tone="accent"
        label={adding ? `Adding ${adding}…` : 'Add a street map'}
        detail={
          adding
            ? 'A large map can take a minute to copy.'
            : 'The built-in map has main roads only. A PMTiles file adds every street and path, offline.'
        }
        disabled={adding !== null}
        onPress={add}
      />
      {refusal && <Banner problem message={refusal} onDismiss={() => setRefusal(null)} />}
      <Row icon={CircleHelp} label="Get a map of your area" onPress={() => setHelping(true)} />
      {helping && <ExtractSheet onClose={() => setHelping(false)} />}
    </Section>
  );
}
