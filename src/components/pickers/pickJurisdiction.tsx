import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { jurisdictionName, type Jurisdiction } from '@/rules/jurisdictions';
import { usualJurisdictions } from '@/rules/settings';
import { useSettings } from '@/state/settings';

import { JurisdictionBadge } from '../badges/JurisdictionBadge';
import { EmptyState } from '../feedback/EmptyState';
import { SearchField } from '../fields/SearchField';
import { ScrollBody } from '../layout/ScrollBody';
import { ListHeading } from '../lists/ListHeading';
import { openSheet } from '../overlay/openSheet';
import { jurisdictionGroups, type JurisdictionOffer } from './jurisdictionGroups';
import { OptionRow } from './OptionRow';

interface Request extends Pick<JurisdictionOffer, 'exclude'> {
  title?: string;
  selected?: Jurisdiction | null;
}

interface Props extends Request {
  onPick: (code: Jurisdiction) => void;
}

function JurisdictionList({ selected, onPick, exclude }: Props): ReactNode {
  const [typed, setTyped] = useState('');
  const groups = jurisdictionGroups(typed, { leading: usualJurisdictions(useSettings()), exclude });

  function pickBestMatch(): void {
    if (typed.trim() && groups.length > 0) onPick(groups[0].codes[0]);
  }

  return (
    <View className="flex-1">
      <View className="px-4 pb-1">
        <SearchField
          label="Search states and provinces"
          value={typed}
          onChange={setTyped}
          onSubmit={pickBestMatch}
        />
      </View>
      {/* The key starts each search at the top of its matches. */}
      <ScrollBody key={typed} className="px-4 pb-4">
        {groups.map(({ title, codes }) => (
          <View key={title} role="radiogroup" aria-label={title}>
            <ListHeading title={title} />
            {codes.map((code) => (
              <OptionRow
                key={code}
                label={jurisdictionName(code)}
                left={<JurisdictionBadge code={code} />}
                checked={code === selected}
                onPress={() => onPick(code)}
              />
            ))}
          </View>
        ))}
        {groups.length === 0 && (
          <EmptyState
            icon="search"
            title="Nothing matches."
            body="Try a name like Texas, or a code like TX."
          />
        )}
      </ScrollBody>
    </View>
  );
}

export function pickJurisdiction({
  title = 'Jurisdiction',
  ...request
}: Request): Promise<Jurisdiction | undefined> {
  return openSheet<Jurisdiction>({
    title,
    tall: true,
    content: (close) => <JurisdictionList {...request} onPick={close} />,
  });
}
