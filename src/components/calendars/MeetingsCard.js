import { StyleSheet, View } from 'react-native';
import { LIMITS } from '../../constants/limits';
import { useActions, useSetting } from '../../hooks/useBlocker';
import { strings } from '../../i18n/strings';
import { IconAction } from '../ui/Buttons';
import { SectionCard } from '../ui/Cards';
import { SwitchRow } from '../ui/Rows';
import { Hint, LiveWords } from '../ui/Words';

const text = strings.calendars;

export function MeetingsCard() {
  const { changeMeetings, stepMeetingLead } = useActions();
  const open = useSetting('meetingsOpen');
  const lead = useSetting('meetingLeadMin');
  const hasWorkCalendar = useSetting('workCalendarId') !== null;
  return (
    <SectionCard title={text.meetings}>
      <SwitchRow
        label={text.meetingsOpen}
        value={open}
        onChange={(meetingsOpen) => changeMeetings({ meetingsOpen })}
      />
      <Hint>{text.privateEvents}</Hint>
      {open && !hasWorkCalendar && <Hint>{text.meetingsNeedCalendar}</Hint>}
      {open && (
        <View style={styles.stepper}>
          <LiveWords kind="value" style={styles.value}>
            {text.lead(lead)}
          </LiveWords>
          <IconAction
            repeatable
            icon="minus"
            label={text.shorterLead}
            disabled={lead === 0}
            onPress={() => stepMeetingLead(-1)}
          />
          <IconAction
            repeatable
            icon="plus"
            label={text.longerLead}
            disabled={lead === LIMITS.meetingLeadMin}
            onPress={() => stepMeetingLead(1)}
          />
        </View>
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  value: { flex: 1 },
});
