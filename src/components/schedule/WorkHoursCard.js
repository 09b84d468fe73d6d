import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useActions, useBlocker, useSetting } from '../../hooks/useBlocker';
import { useDescriber } from '../../hooks/useDescriber';
import { useForm } from '../../hooks/useForm';
import { useSheet } from '../../hooks/useSheet';
import { minuteOfDay, timeOfDay } from '../../i18n/describe';
import { strings } from '../../i18n/strings';
import { Tappable } from '../ui/Buttons';
import { SectionCard } from '../ui/Cards';
import { DateField } from './DateField';
import { SwitchRow } from '../ui/Rows';
import { FormSheet } from '../ui/Sheet';
import { Hint, Words } from '../ui/Words';

const text = strings.workHours;
const nameOf = (day) => text.weekdays[day.weekday - 1];

// Both times are saved together, so that moving a day later never passes through a refused state.
function HoursSheet({ item: day, workDays, visible, close }) {
  const { changeWorkDays } = useActions();
  const onboarded = useSetting('onboarded');

  async function save({ start, end, allWorkdays }) {
    const hours = { enabled: true, startMin: minuteOfDay(start), endMin: minuteOfDay(end) };
    const days = workDays.filter(
      ({ weekday, enabled }) => weekday === day.weekday || (allWorkdays && enabled),
    );
    const result = await changeWorkDays(days.map(({ weekday }) => ({ weekday, ...hours })));
    // The usual message points to shifts and calendars, which onboarding cannot reach.
    return result.code === 'hoursOrder' && !onboarded ? { ...result, message: text.acrossMidnight } : result;
  }

  const initial = { start: timeOfDay(day.startMin), end: timeOfDay(day.endMin), allWorkdays: false };
  const form = useForm(initial, save, close);
  return (
    <FormSheet title={text.hoursOf(nameOf(day))} form={form} visible={visible} onClose={close}>
      <DateField label={strings.common.start} mode="time" {...form.field('start')} />
      <DateField label={strings.common.end} mode="time" {...form.field('end')} />
      <SwitchRow label={text.allWorkdays} {...form.field('allWorkdays')} />
    </FormSheet>
  );
}

export function WorkHoursCard() {
  const workDays = useBlocker((state) => state.records.workDays);
  const { changeWorkDays } = useActions();
  const describe = useDescriber();
  const { key, ...sheet } = useSheet();

  return (
    <SectionCard title={text.heading}>
      <Hint>{text.explanation}</Hint>
      <View>
        {workDays.map((day) => {
          const hours = day.enabled ? describe.hours(day) : text.off;
          return (
            <View key={day.weekday} style={styles.day}>
              <Tappable
                aria-label={`${text.hoursOf(nameOf(day))}, ${hours}`}
                style={styles.hours}
                onPress={() => sheet.open(day)}
              >
                <Words kind="value">{nameOf(day)}</Words>
                <Words kind="value" color={day.enabled ? 'primary' : 'onSurfaceVariant'}>
                  {hours}
                </Words>
              </Tappable>
              <SwitchRow
                hideLabel
                label={nameOf(day)}
                value={day.enabled}
                onChange={(enabled) => changeWorkDays([{ weekday: day.weekday, enabled }])}
              />
            </View>
          );
        })}
      </View>
      {sheet.item && <HoursSheet key={key} workDays={workDays} {...sheet} />}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  day: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  hours: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
});
