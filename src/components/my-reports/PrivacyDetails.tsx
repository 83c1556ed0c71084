import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../ui/app-text';
import { Panel, PanelList } from '../ui/panel';
import { RowLabel } from '../ui/pressable-row';
import { Section } from '../ui/section';

const PRIVACY_FACTS = [
  {
    title: 'No account, name or number',
    subtitle:
      'A random ID, made on this device, marks your reports and thumbs-ups so that you can delete them, and limits how often one device can report.',
  },
  {
    title: 'Your position',
    subtitle:
      "It's sent only to the nearest kilometre, and the server doesn't keep it. A station that you add is kept with its exact position.",
  },
  {
    title: 'Your network address',
    subtitle: "The server sees it, as every website does, and doesn't keep it.",
  },
  {
    title: 'What other drivers see',
    subtitle: 'A report shows a price, a station and a time. It never shows who made it.',
  },
];

const DATA_CREDITS = [
  'Stations, border and coastline: © OpenStreetMap contributors, ODbL.',
  'Towns: adapted from GeoNames, CC BY 4.0.',
  'Roads, rivers and provinces: Natural Earth, public domain.',
  'Type: Inter, SIL Open Font License.',
];

export function PrivacyDetails(): ReactNode {
  return (
    <>
      <PanelList
        accessibleName="How your data is used"
        items={PRIVACY_FACTS}
        getKey={({ title }) => title}
        renderItem={(fact) => (
          <View className="flex-row py-3">
            <RowLabel {...fact} />
          </View>
        )}
      />
      <Section title="Data credits">
        <Panel className="gap-1 p-4">
          {DATA_CREDITS.map((credit) => (
            <AppText key={credit} variant="detail" color="muted">
              {credit}
            </AppText>
          ))}
        </Panel>
      </Section>
    </>
  );
}
