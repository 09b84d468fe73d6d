import { useMemo } from 'react';
import { ActionButton } from '../components/ui/Buttons';
import { CalendarPicker } from '../components/CalendarPicker';
import { EmptyCard, ListHeading, TitledCard } from '../components/ui/Cards';
import { EntryCard } from '../components/ui/EntryCard';
import { CalendarDeletedNotice } from '../components/HomeBanners';
import { KeywordCard } from '../components/KeywordCard';
import { MeetingsCard } from '../components/MeetingsCard';
import { Notice } from '../components/ui/Notice';
import { ListPage, Page } from '../components/ui/Page';
import { Hint } from '../components/ui/Words';
import { useActions, useBlocker, usePhone, useSetting } from '../hooks/useBlocker';
import { useDescriber } from '../hooks/useDescriber';
import { strings } from '../i18n/strings';
import { currentMinute, hasCalendar, previewEntries } from '../store/selectors';

const text = strings.calendars;
const KIND_TONES = {
  oncall: 'green',
  meeting: 'blue',
  vacation: 'orange',
  holiday: 'orange',
  ignored: 'grey',
};

function NoAccess() {
  const denied = useBlocker((state) => state.calendarAccess === 'denied');
  const { grantCalendar } = useActions();
  const { openSettings } = usePhone();
  return (
    <Page title={strings.tabs.Calendars}>
      <TitledCard title={text.heading}>
        <Hint>{denied ? text.denied : text.offer}</Hint>
        {/* iOS asks only once, so after a refusal only its settings can help. */}
        {denied ? (
          <ActionButton label={strings.common.openSettings} onPress={() => openSettings()} />
        ) : (
          <ActionButton label={text.grant} onPress={grantCalendar} />
        )}
      </TitledCard>
    </Page>
  );
}

function Choices() {
  const unreadable = useBlocker((state) => state.calendarUnreadable);
  return (
    <>
      <CalendarDeletedNotice />
      {unreadable && <Notice tone="warning" message={strings.banners.calendarUnreadable} />}
      <TitledCard title={text.heading}>
        <CalendarPicker role="holidayCalendarId" icon="beach" />
        <CalendarPicker role="workCalendarId" icon="briefcase-outline" />
        <Hint>{text.pickedUp}</Hint>
      </TitledCard>
      <KeywordCard kind="oncall" />
      <KeywordCard kind="vacation" />
      <MeetingsCard />
    </>
  );
}

function PreviewRow({ entry }) {
  const describe = useDescriber();
  const { title, kind, hidden, startDate } = entry;
  return (
    <EntryCard
      title={title || strings.common.untitled}
      when={startDate ? describe.dates(entry) : describe.span(entry)}
      badges={[
        { label: text.kinds[kind], tone: KIND_TONES[kind] },
        hidden && { label: strings.schedule.hidden, tone: 'grey' },
      ]}
      muted={hidden || kind === 'ignored'}
    />
  );
}

function WithAccess() {
  const entries = useBlocker((state) => state.entries);
  const now = useBlocker(currentMinute);
  const chosen = useBlocker(hasCalendar);
  const preview = {
    key: 'preview',
    data: useMemo(() => previewEntries(entries, now), [entries, now]),
    header: <ListHeading title={text.preview} />,
    empty: <EmptyCard message={chosen ? text.noEvents : text.noCalendar} />,
    renderItem: ({ item }) => <PreviewRow entry={item} />,
  };
  return <ListPage title={strings.tabs.Calendars} top={<Choices />} sections={[preview]} />;
}

export const Calendars = () => (useSetting('calendarAuthorized') ? <WithAccess /> : <NoAccess />);
