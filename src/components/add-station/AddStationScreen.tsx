import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { Keyboard, ScrollView, View } from 'react-native';

import { newStationSchema, type NewStation } from '../../../domain/contract';
import type { Coordinates } from '../../../domain/geo';
import { useDeviceFix } from '../../hooks/useDeviceFix';
import { useNearbyStations } from '../../hooks/useNearbyStations';
import { useDeviceNowMs } from '../../hooks/useNowMs';
import { useSingleFlight } from '../../hooks/useSingleFlight';
import { useStoreValue } from '../../hooks/useStoreValue';
import { TaskScreen } from '../navigation/TaskScreen';
import { useDiscardGuard } from '../navigation/useDiscardGuard';
import { ActionButton } from '../ui/action-button';
import { FieldError, TextField } from '../ui/text-field';
import { derivePinState } from './pin-state';
import { PinSection } from './PinSection';
import { useNearestTownName } from './useNearestTownName';
import { useSaveStation } from './useSaveStation';

const formSchema = newStationSchema.pick({ name: true, brand: true });

const FIELDS = [
  { name: 'name', label: 'Station name', placeholder: 'As on the sign' },
  { name: 'brand', label: 'Brand (optional)', placeholder: 'Engen, Shell, BP…' },
] as const;

export function AddStationScreen(): ReactNode {
  const { control, handleSubmit, formState, setError, clearErrors } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: '', brand: '' },
  });
  const liftDiscardGuard = useDiscardGuard(formState.isDirty, 'Discard this station?');
  const runSingleFlight = useSingleFlight();
  const saveStation = useSaveStation();

  const deviceFix = useDeviceFix(true);
  const [placedPin, setPlacedPin] = useState<Coordinates | null>(null);
  const pinState = derivePinState(
    { placedPin, fix: deviceFix.fix, town: useStoreValue('settings', 'centre') },
    useDeviceNowMs(),
  );
  const pin = pinState?.pin ?? null;
  const { stations } = useNearbyStations(pin);
  const town = useNearestTownName(pin);

  async function submitStation(fields: Pick<NewStation, 'name' | 'brand'>): Promise<void> {
    // The keyboard would cover the map and the messages under it.
    Keyboard.dismiss();
    if (!pin || pinState?.problem) {
      setError('root', { message: 'Place the pin on the station before you save.' });
      return;
    }
    const result = await saveStation({ ...fields, lat: pin.lat, lng: pin.lng, town });
    if (result.status === 'rejected') {
      setError('root', { message: result.message });
      return;
    }
    liftDiscardGuard();
    router.dismissTo({ pathname: '/report', params: { stationId: result.stationId } });
  }

  return (
    <TaskScreen title="Add station">
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow gap-2 px-4">
        {FIELDS.map(({ name, ...fieldProps }) => (
          <Controller
            key={name}
            name={name}
            control={control}
            render={({ field, fieldState }) => (
              <TextField
                {...fieldProps}
                value={field.value ?? ''}
                onChangeText={field.onChange}
                error={fieldState.error?.message}
                autoCapitalize="words"
                autoCorrect={false}
                enterKeyHint="done"
              />
            )}
          />
        ))}
        <PinSection
          pinState={pinState}
          town={town}
          deviceFix={deviceFix}
          stations={stations}
          onPlacePin={(placed) => {
            setPlacedPin(placed);
            clearErrors('root');
          }}
        />
      </ScrollView>
      <View className="gap-2 px-4 py-3">
        {formState.errors.root?.message && <FieldError message={formState.errors.root.message} />}
        <ActionButton
          label="Save station"
          isBusy={formState.isSubmitting}
          onPress={() => runSingleFlight(handleSubmit(submitStation))}
        />
      </View>
    </TaskScreen>
  );
}
