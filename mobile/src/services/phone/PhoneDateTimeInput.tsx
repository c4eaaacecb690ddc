import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { Button, useTheme } from 'react-native-paper';

import { fromDay, today, toDay, toTime } from '../../domain/dates';
import type { DateTimeInputProps } from '../dateTimeInput';

/** Times are picked on a day with no clock change, so 02:30 can always be chosen. */
const STEADY_DAY = '2021-01-15';

/** Android shows its own dialog. iOS gives only the wheels, which sit in a sheet with Done. */
export function PhoneDateTimeInput({
  mode,
  label,
  value,
  onChange,
  max,
  dark,
  children,
}: DateTimeInputProps): ReactNode {
  const { colors } = useTheme();
  const [turning, setTurning] = useState<Date | null>(null);
  const maximumDate = max ? fromDay(max) : undefined;

  function choose(date: Date): void {
    setTurning(null);
    onChange(mode === 'date' ? toDay(date) : toTime(date));
  }

  function open(): void {
    Keyboard.dismiss();
    const start =
      mode === 'date' ? fromDay(value || today()) : parseISO(`${STEADY_DAY}T${value || toTime(new Date())}`);
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        mode,
        value: start,
        maximumDate,
        onValueChange: (_event, date) => choose(date),
      });
    } else {
      setTurning(start);
    }
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={value}
        onPress={open}
        style={({ pressed }) => pressed && styles.pressed}
      >
        {children}
      </Pressable>
      {turning && (
        <Modal transparent animationType="fade" supportedOrientations={['portrait', 'landscape']}>
          <Pressable
            role="button"
            aria-label="Cancel"
            style={styles.scrim}
            onPress={() => setTurning(null)}
          />
          <View style={[styles.sheet, { backgroundColor: colors.surface }]}>
            <DateTimePicker
              mode={mode}
              display="spinner"
              value={turning}
              maximumDate={maximumDate}
              themeVariant={dark ? 'dark' : 'light'}
              onValueChange={(_event, date) => setTurning(date)}
            />
            <Button mode="contained" contentStyle={styles.done} onPress={() => choose(turning)}>
              Done
            </Button>
          </View>
        </Modal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  scrim: { flex: 1, backgroundColor: 'rgba(0, 0, 0, 0.55)' },
  sheet: { alignItems: 'center', padding: 16, paddingBottom: 40 },
  done: { minHeight: 48, minWidth: 240 },
});
