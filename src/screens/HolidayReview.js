import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { NoEventsCard } from '../components/calendars/MissingEvents';
import { ActionButton } from '../components/ui/Buttons';
import { ListPage } from '../components/ui/Page';
import { ListRow } from '../components/ui/Rows';
import { Hint } from '../components/ui/Words';
import { calendarsInUse } from '../constants/calendarRoles';
import { space } from '../constants/theme';
import { useActions, useBlocker } from '../hooks/useBlocker';
import { useDescriber } from '../hooks/useDescriber';
import { describeTitle, describeWhen } from '../i18n/describeEntry';
import { strings } from '../i18n/strings';
import { holidaysToReview, isUnderOwnMark } from '../store/hidingSelectors';
import { currentMinute } from '../store/selectors';

const text = strings.holidayReview;

/** Each tick is saved at once, so leaving halfway loses nothing. */
function HolidayRow({ holiday, onToggle }) {
  const when = describeWhen(holiday, useDescriber());
  const details = [when, strings.calendars.whys[holiday.why], isUnderOwnMark(holiday) && text.thisYearOnly];
  return (
    <ListRow
      role="checkbox"
      aria-checked={!holiday.hidden}
      icon={holiday.hidden ? 'checkbox-blank-outline' : 'checkbox-marked'}
      color={holiday.hidden ? 'onSurface' : 'primary'}
      title={describeTitle(holiday)}
      detail={details.filter(Boolean).join(' · ')}
      trailing={null}
      onPress={onToggle}
    />
  );
}

export function HolidayReview({ navigation }) {
  const entries = useBlocker((state) => state.entries);
  const now = useBlocker(currentMinute);
  const isInUse = useBlocker(({ records }) =>
    calendarsInUse(records.settings).some(({ role }) => role === 'holiday'),
  );
  const { toggleHoliday } = useActions();
  const rows = useMemo(() => holidaysToReview(entries, now), [entries, now]);
  const holidays = {
    key: 'holidays',
    data: rows,
    empty: <NoEventsCard message={isInUse ? text.none : text.notInUse} />,
    renderItem: ({ item }) => <HolidayRow holiday={item} onToggle={() => toggleHoliday(item, rows)} />,
  };
  return (
    <ListPage
      pushed
      title={text.title}
      onBack={navigation.goBack}
      top={<Hint style={styles.explanation}>{text.explanation}</Hint>}
      sections={[holidays]}
      footer={<ActionButton label={strings.common.done} onPress={navigation.goBack} />}
    />
  );
}

const styles = StyleSheet.create({ explanation: { marginBottom: space.md } });
