import { memo, useCallback, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useBlocker } from '../../hooks/useBlocker';
import { useCalendarCauses } from '../../hooks/useCalendarCauses';
import { useDescriber } from '../../hooks/useDescriber';
import { strings } from '../../i18n/strings';
import { DayStretches } from './DayStretches';
import { DayTile } from './DayTile';
import { SectionCard } from '../ui/Cards';
import { Revealed } from '../ui/Reveal';
import { Words } from '../ui/Words';

const DAYS_IN_A_ROW = 7;

/** The plan as two rows of days, and the chosen day's stretches under them. */
export const PlanStrip = memo(function PlanStrip() {
  const days = useBlocker((state) => state.days);
  const describe = useDescriber();
  // A new object at each tap, since a second tap on a tile also brings its list into view.
  const [choice, setChoice] = useState(null);
  const choose = useCallback((date) => setChoice({ date }), []);
  const chosen = days.find(({ date }) => date === choice?.date) ?? days[0];
  // A day full of meetings is a long list, which the status above must not wait for.
  const listed = useDeferredValue(chosen, null);
  const listedChoice = useDeferredValue(choice);
  const listedCauses = useDeferredValue(useCalendarCauses());

  return (
    <>
      <SectionCard style={styles.card}>
        <Words kind="cardTitle" role="heading" centered>
          {strings.plan.heading}
        </Words>
        <View role="radiogroup" aria-label={strings.plan.heading} style={styles.rows}>
          {[0, DAYS_IN_A_ROW].map((first) => (
            <View key={first} style={styles.row}>
              {days.slice(first, first + DAYS_IN_A_ROW).map((day) => (
                <DayTile
                  key={day.date}
                  day={day}
                  isToday={day === days[0]}
                  isChosen={day === chosen}
                  describe={describe}
                  onChoose={choose}
                />
              ))}
            </View>
          ))}
        </View>
      </SectionCard>
      {listed && (
        <Revealed cue={listedChoice}>
          <DayStretches
            day={listed}
            isToday={listed.date === days[0].date}
            causes={listedCauses}
            describe={describe}
          />
        </Revealed>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  card: { paddingHorizontal: space.sm },
  rows: { gap: space.xs },
  row: { flexDirection: 'row', gap: 2 },
});
