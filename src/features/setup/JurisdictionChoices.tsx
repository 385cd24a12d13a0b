import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import {
  Choice,
  JurisdictionBadge,
  jurisdictionGroups,
  ListHeading,
  SearchField,
  Text,
} from '@/components';
import { jurisdictionName, NON_IFTA, type Jurisdiction } from '@/rules/jurisdictions';

interface Props {
  kind: 'radio' | 'checkbox';
  chosen: Jurisdiction[];
  onPress: (code: Jurisdiction) => void;
  /** Listed first, under `leadingTitle`. */
  leading: Jurisdiction[];
  leadingTitle: string;
}

/** The 48 states and 10 provinces, searchable. */
export function JurisdictionChoices({
  kind,
  chosen,
  onPress,
  leadingTitle,
  ...first
}: Props): ReactNode {
  const [typed, setTyped] = useState('');
  // Fixed for the visit, so that a row doesn't move from under the finger that chose it.
  const [leading] = useState(first.leading);
  const groups = jurisdictionGroups(typed, { leading, leadingTitle, exclude: NON_IFTA });
  const tally =
    kind === 'radio' ? chosen.map(jurisdictionName).join() : `${chosen.length} selected`;
  return (
    <View>
      <SearchField label="Search states and provinces" value={typed} onChange={setTyped} />
      {groups.map(({ title, codes }, index) => (
        <View
          key={title}
          role={kind === 'radio' ? 'radiogroup' : 'group'}
          aria-label={title}
          className="gap-2"
        >
          <ListHeading title={title} value={index === 0 ? tally : undefined} />
          {codes.map((code) => (
            <Choice
              key={code}
              kind={kind}
              label={jurisdictionName(code)}
              checked={chosen.includes(code)}
              onPress={() => onPress(code)}
              right={<JurisdictionBadge code={code} />}
            />
          ))}
        </View>
      ))}
      {groups.length === 0 && (
        <Text variant="note" className="py-4">
          Nothing matches. Try a name like Texas, or a code like TX.
        </Text>
      )}
    </View>
  );
}
