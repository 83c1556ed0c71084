import { memo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { FillProfile } from '../../../domain/best-stop';
import { FILL_PRESETS, fillProfileTextSchema } from '../../../domain/fill-profile-entry';
import { useSetting } from '../../hooks/useSetting';
import { ChoiceChips } from '../ui/choice-chips';
import { Footnote } from '../ui/notice';
import { Sheet, type SheetRef } from '../ui/sheet';
import { SheetTextInput } from '../ui/sheet-text-input';
import { TextField } from '../ui/text-field';

type FieldName = keyof FillProfile;
type PresetName = keyof typeof FILL_PRESETS;

const PRESET_NAMES = Object.keys(FILL_PRESETS) as PresetName[];

const FIELDS: { name: FieldName; label: string }[] = [
  { name: 'litres', label: 'Litres to fill' },
  { name: 'litresPer100Km', label: 'Consumption, L/100 km' },
];

/** Has no submit step: each valid keystroke is saved, so the best stop changes at once. */
function FillProfileFields(): ReactNode {
  const [profile, setProfile] = useSetting('fillProfile');
  const [typedTexts, setTypedTexts] = useState<Partial<Record<FieldName, string>>>({});

  function selectPreset(presetName: PresetName): void {
    setTypedTexts({});
    setProfile(FILL_PRESETS[presetName]);
  }

  function changeText(name: FieldName, text: string): void {
    setTypedTexts({ ...typedTexts, [name]: text });
    const parsed = fillProfileTextSchema.shape[name].safeParse(text);
    if (parsed.success) setProfile({ ...profile, [name]: parsed.data });
  }

  return (
    <>
      <ChoiceChips
        accessibleName="Vehicle"
        options={PRESET_NAMES}
        selected={PRESET_NAMES.find((presetName) =>
          FIELDS.every(({ name }) => FILL_PRESETS[presetName][name] === profile[name]),
        )}
        getLabel={String}
        onSelect={selectPreset}
      />
      <View className="flex-row flex-wrap gap-3">
        {FIELDS.map(({ name, label }) => {
          const text = typedTexts[name] ?? String(profile[name]);
          return (
            <TextField
              key={name}
              label={label}
              value={text}
              onChangeText={(changedText) => changeText(name, changedText)}
              error={fillProfileTextSchema.shape[name].safeParse(text).error?.issues[0]?.message}
              InputComponent={SheetTextInput}
              inputMode="decimal"
              selectTextOnFocus
              className="shrink grow basis-[10.75rem]"
            />
          );
        })}
      </View>
      <Footnote
        icon="information-circle-outline"
        message="The more you fill, the further a lower price is worth driving to."
      />
    </>
  );
}

export const FillProfileSheet = memo(function FillProfileSheet({
  sheetRef,
}: {
  sheetRef: SheetRef;
}): ReactNode {
  return (
    <Sheet sheetRef={sheetRef} title="Your vehicle">
      <FillProfileFields />
    </Sheet>
  );
});
