import { Caveat_500Medium } from '@expo-google-fonts/caveat/500Medium';
import {
  MAX_DISPLAY_NAME_LENGTH,
  SIGNATURE_PAD_HEIGHT,
  SIGNATURE_PAD_WIDTH,
  type SignatureMark,
  type SignatureStroke,
} from '@paraph/api-schema';
import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Input } from '@/components/ui/input';
import type { Option } from '@/components/ui/option';
import { Segments } from '@/components/ui/segments';
import { MAX_COMPACT_FONT_SCALE, Text } from '@/components/ui/text';
import { useColors } from '@/hooks/use-colors';

import { SignaturePad } from './signature-pad';

const MARK_TYPE_OPTIONS: Option<SignatureMark['type']>[] = [
  { value: 'drawn', label: 'Draw' },
  { value: 'typed', label: 'Type' },
];

interface MarkInputProps {
  onChange: (mark: SignatureMark) => void;
}

interface SignatureMarkFieldProps extends MarkInputProps {
  mark: SignatureMark;
  /** The initial text of a typed signature. */
  signerName: string;
}

export function SignatureMarkField({ mark, signerName, onChange }: SignatureMarkFieldProps): ReactNode {
  return (
    <>
      <Segments
        options={MARK_TYPE_OPTIONS}
        value={mark.type}
        onChange={(type) => {
          if (type !== mark.type) onChange(type === 'drawn' ? { type, strokes: [] } : { type, text: signerName });
        }}
      />
      <View className="w-full overflow-hidden rounded-group border border-border bg-paper" style={styles.frame}>
        {mark.type === 'drawn' ? (
          <DrawnMarkInput strokes={mark.strokes} onChange={onChange} />
        ) : (
          <TypedMarkInput text={mark.text} onChange={onChange} />
        )}
      </View>
    </>
  );
}

function DrawnMarkInput({ strokes, onChange }: MarkInputProps & { strokes: SignatureStroke[] }): ReactNode {
  return (
    <>
      <SignatureLine hint="Draw your signature here" />
      <SignaturePad
        strokes={strokes}
        onStrokeEnd={(stroke) => onChange({ type: 'drawn', strokes: [...strokes, stroke] })}
      />
      {strokes.length > 0 && (
        <Pressable
          role="button"
          aria-label="Clear"
          onPress={() => onChange({ type: 'drawn', strokes: [] })}
          className="absolute right-0 top-0 min-h-11 justify-center px-3.5 active:opacity-60"
        >
          <Text weight="semibold" color="primary-fill" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            Clear
          </Text>
        </Pressable>
      )}
    </>
  );
}

function TypedMarkInput({ text, onChange }: MarkInputProps & { text: string }): ReactNode {
  const colors = useColors();
  const [isFontLoaded] = useFonts({ Caveat_500Medium });
  return (
    <>
      <SignatureLine hint="Type your name" />
      <Input
        aria-label="Typed signature"
        value={text}
        onChangeText={(newText) => onChange({ type: 'typed', text: newText })}
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        allowFontScaling={false}
        style={[styles.typedName, { color: colors.ink, fontFamily: isFontLoaded ? 'Caveat_500Medium' : undefined }]}
      />
    </>
  );
}

function SignatureLine({ hint }: { hint: string }): ReactNode {
  return (
    <View aria-hidden className="pointer-events-none absolute inset-x-5 bottom-2 gap-1">
      <View className="h-px bg-ink opacity-20" />
      <Text variant="caption" color="ink" allowFontScaling={false} className="text-center opacity-70">
        {hint}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: SIGNATURE_PAD_WIDTH / SIGNATURE_PAD_HEIGHT },
  typedName: { paddingHorizontal: 20, fontSize: 38, textAlign: 'center' },
});
