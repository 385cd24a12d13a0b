import { View } from 'react-native';

import { Logo, openSheet, Row, Text } from '@/components';
import { VERSION } from '@/constants/version';

const SECTIONS = {
  Privacy:
    "Quartermile has no account and no server, and its makers collect no data. Your records leave this phone only in the files you export and in the phone's own backup.",
  'Keeping your records':
    "A phone's backup may not hold everything. Export each quarter's supporting records, and keep them with your paper receipts for four years.",
  Boundaries:
    'State and province lines © OpenStreetMap contributors, under the Open Database License (openstreetmap.org/copyright).',
  'Type and icons':
    'Public Sans © The Public Sans Project Authors, under the SIL Open Font License 1.1. Ionicons © Ionic, under the MIT License.',
};

export const showAbout = (): Promise<void> =>
  openSheet({
    title: 'About',
    content: () => (
      <>
        <Row left={<Logo size={48} />} title="Quartermile" subtitle={`Version ${VERSION}`} />
        {Object.entries(SECTIONS).map(([title, body]) => (
          <View key={title} className="gap-1">
            <Text variant="strong" role="heading" aria-level={2}>
              {title}
            </Text>
            <Text variant="note" className="text-soft">
              {body}
            </Text>
          </View>
        ))}
      </>
    ),
  });
