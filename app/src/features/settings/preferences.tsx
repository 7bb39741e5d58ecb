import { units, type Units } from '@leads/contract/accounts/account';
import { notificationType, type NotificationType } from '@leads/contract/notifications/message';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { errorMessage, hasCode } from '../../api/errors';
import { useChangeSettings, useSettings } from '../../api/settings';
import { Chip, ChipGroup } from '../../ui/chip';
import { QueryView } from '../../ui/query-view';
import { Section } from '../../ui/section';
import { SwitchRow } from '../../ui/switch-row';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { PermissionNotice } from '../notifications/permission-notice';
import { QuietHoursSection } from './quiet-hours';

const typeLabels: Record<NotificationType, string> = {
  stage_change: 'Stage changes',
  new_document: 'New documents',
  new_bidder: 'New bidders',
  bid_date_change: 'Bid date changes',
  new_project_for_company: "A company's new projects",
  requests_closing: 'Substitution deadlines',
  search_alert: 'Search alerts',
  share: 'Shares from your team',
};
const unitLabels: Record<Units, string> = { mi: 'Miles', km: 'Kilometres' };

function explainFailure(error: Error): void {
  if (!hasCode(error, 'cancelled')) showToast(`Not saved. ${errorMessage(error)}`);
}

/** The settings that follow the user from device to device. */
export function Preferences(): ReactElement {
  const change = useChangeSettings(explainFailure);
  return (
    <QueryView query={useSettings()}>
      {({ mutedTypes, quietHours, timeZone, units: chosenUnits }) => (
        <>
          <Section title="Notifications">
            <PermissionNotice />
            {notificationType.options.map((type) => (
              <SwitchRow
                key={type}
                label={typeLabels[type]}
                isOn={!mutedTypes.includes(type)}
                onChange={(isOn) =>
                  change({
                    mutedTypes: isOn
                      ? mutedTypes.filter((muted) => muted !== type)
                      : [...mutedTypes, type],
                  })
                }
              />
            ))}
            <Text variant="detail" color="quietInk" style={styles.below}>
              What you turn off here still shows in the app.
            </Text>
          </Section>
          <QuietHoursSection
            hours={quietHours}
            timeZone={timeZone}
            onChange={(hours) => change({ quietHours: hours })}
          />
          <Section title="Units">
            <View style={styles.below}>
              <ChipGroup label="Units">
                {units.options.map((option) => (
                  <Chip
                    key={option}
                    label={unitLabels[option]}
                    selected={option === chosenUnits}
                    onPress={() => change({ units: option })}
                  />
                ))}
              </ChipGroup>
            </View>
          </Section>
        </>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({ below: { marginTop: space.sm } });
