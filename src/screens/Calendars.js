import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { CalendarNotices, useCalendarAccessButton } from '../components/calendars/CalendarNotices';
import { CalendarPicker } from '../components/calendars/CalendarPicker';
import { KeywordCard } from '../components/calendars/KeywordCard';
import { MeetingsCard } from '../components/calendars/MeetingsCard';
import { MissingEventsHint, NoEventsCard } from '../components/calendars/MissingEvents';
import { PreviewRow } from '../components/calendars/PreviewRow';
import { ActionButton } from '../components/ui/Buttons';
import { ListHeading, SectionCard } from '../components/ui/Cards';
import { ListPage, Page } from '../components/ui/Page';
import { ListRow } from '../components/ui/Rows';
import { Hint } from '../components/ui/Words';
import { useBlocker, useSetting } from '../hooks/useBlocker';
import { strings } from '../i18n/strings';
import { currentMinute, hasCalendar, previewEntries } from '../store/selectors';

const text = strings.calendars;

const NoAccess = () => (
  <Page title={strings.tabs.Calendars}>
    <SectionCard title={text.heading}>
      <Hint>{useSetting('calendarAccess') === 'denied' ? text.denied : text.offer}</Hint>
      <ActionButton {...useCalendarAccessButton()} />
    </SectionCard>
  </Page>
);

function Choices() {
  const navigation = useNavigation();
  const hasHolidays = useSetting('holidayCalendarId') !== null;
  const hasMarks = useBlocker((state) => state.records.marks.some(({ hidden }) => hidden));
  const review = () => navigation.navigate('HolidayReview');
  return (
    <>
      <CalendarNotices />
      <SectionCard title={text.heading}>
        <CalendarPicker role="holiday" icon="party-popper" onChosen={review} />
        {hasHolidays && (
          <ListRow icon="checkbox-marked" title={strings.holidayReview.open} onPress={review} />
        )}
        <CalendarPicker role="work" icon="briefcase-outline" />
        <CalendarPicker role="oncall" icon="bell-ring-outline" />
        {hasMarks && (
          <ListRow
            icon="eye-off"
            title={strings.hiddenEvents.open}
            onPress={() => navigation.navigate('HiddenEvents')}
          />
        )}
        <Hint>{text.addAccount}</Hint>
        <Hint>{text.pickedUp}</Hint>
      </SectionCard>
      <MeetingsCard />
      <KeywordCard kind="oncall" />
      <KeywordCard kind="vacation" />
    </>
  );
}

function WithAccess() {
  const entries = useBlocker((state) => state.entries);
  const now = useBlocker(currentMinute);
  const chosen = useBlocker(hasCalendar);
  const rows = useMemo(() => previewEntries(entries, now), [entries, now]);
  const preview = {
    key: 'preview',
    data: rows,
    header: (
      <>
        <ListHeading title={text.preview} />
        {rows.length > 0 && <MissingEventsHint />}
      </>
    ),
    empty: <NoEventsCard message={chosen ? text.noEvents : text.noCalendar} />,
    renderItem: ({ item }) => <PreviewRow entry={item} />,
  };
  return <ListPage title={strings.tabs.Calendars} top={<Choices />} sections={[preview]} />;
}

export const Calendars = () => (useSetting('calendarAccess') === 'granted' ? <WithAccess /> : <NoAccess />);
