import type { ReactElement } from 'react';

import type { ScreenProps } from '../../navigation/routes';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { ScrollContent } from '../../ui/ScrollContent';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { StackScreen } from '../../ui/StackScreen';
import { BackupRows } from '../backup/BackupRows';
import { PAGE_SIZE_OPTIONS } from '../create/DraftOptions';
import { RetainedDatabaseRow } from '../recovery/RetainedDatabaseRow';
import { SignatureList } from '../sign/SignatureList';
import { VersionStorageRow } from '../versions/VersionStorageRow';
import { CrashReportSwitch } from './CrashReportSwitch';
import { JpgQualitySlider } from './JpgQualitySlider';
import { SettingsSection } from './SettingsSection';
import { StorageSummary } from './StorageSummary';
import { useSetting } from './useSetting';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const [pageSize, savePageSize] = useSetting('defaultPageSize');
  return (
    <StackScreen title="Settings">
      <ScrollContent>
        <SettingsSection title="Photos and pages">
          <SegmentedControl
            label="Default page size"
            options={PAGE_SIZE_OPTIONS}
            value={pageSize}
            onChange={savePageSize}
          />
          <JpgQualitySlider />
        </SettingsSection>
        <SettingsSection title="Signatures">
          <SignatureList />
        </SettingsSection>
        <SettingsSection title="Storage">
          <StorageSummary />
          <VersionStorageRow />
          <RetainedDatabaseRow />
        </SettingsSection>
        <SettingsSection title="Backup">
          <BackupRows />
        </SettingsSection>
        <SettingsSection title="Privacy and legal">
          <CrashReportSwitch />
          <ListRow
            label="Third-party licenses"
            trailing={<Icon name="chevron-right" color="textMuted" />}
            onPress={() => navigation.navigate('Licenses')}
          />
        </SettingsSection>
      </ScrollContent>
    </StackScreen>
  );
}
