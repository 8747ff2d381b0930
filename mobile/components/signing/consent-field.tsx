import { SIGNING_CONSENT_TEXT, SIGNING_TERMS } from '@paraph/api-schema';
import { type ReactNode, useState } from 'react';
import { Pressable, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { playSelectionHaptic } from '@/components/ui/haptics';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

interface ConsentFieldProps {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function ConsentField({ isChecked, onChange }: ConsentFieldProps): ReactNode {
  const [areTermsVisible, setAreTermsVisible] = useState(false);

  function toggleConsent(): void {
    playSelectionHaptic();
    onChange(!isChecked);
  }

  return (
    <View>
      <Pressable
        role="checkbox"
        aria-label={SIGNING_CONSENT_TEXT}
        aria-checked={isChecked}
        onPress={toggleConsent}
        className="min-h-11 flex-row items-center gap-2.5 active:opacity-60"
      >
        <Icon
          name={isChecked ? 'check-box' : 'check-box-outline-blank'}
          size={26}
          color={isChecked ? 'primary' : 'muted'}
        />
        <Text variant="secondary" className="flex-1">
          {SIGNING_CONSENT_TEXT}
        </Text>
      </Pressable>
      <Pressable
        role="button"
        aria-expanded={areTermsVisible}
        onPress={() => setAreTermsVisible(!areTermsVisible)}
        className="-mb-2 ml-9 min-h-11 flex-row items-center self-start active:opacity-60"
      >
        <Text variant="secondary" weight="semibold" color="primary">
          Read the terms
        </Text>
        <Icon name={areTermsVisible ? 'expand-less' : 'expand-more'} size={20} color="primary" />
      </Pressable>
      {areTermsVisible && (
        <Card className="mt-2 gap-3 p-4">
          {SIGNING_TERMS.map(({ heading, text }) => (
            <View key={heading}>
              <Text variant="secondary" weight="semibold">
                {heading}
              </Text>
              <Text variant="secondary" color="muted">
                {text}
              </Text>
            </View>
          ))}
        </Card>
      )}
    </View>
  );
}
