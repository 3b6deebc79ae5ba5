import { useNavigation, type NavigationProp } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { ProfileSummary } from '@/components/ui/account/ProfileSummary';
import {
  Button,
  ChipGroup,
  ListGroup,
  ListRow,
  Screen,
  Section,
  Stack,
  Text,
} from '@/components/ui/primitives';
import { formatMobile } from '@/domain/format';
import { useProfile } from '@/hooks/useProfile';
import { APP_VERSION } from '@/lib/appInfo';
import { useAppearanceStore } from '@/store/appearance';

import type { AccountStackParamList } from './routes';
import { SignOutButton } from './SignOutButton';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'Match phone' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

interface ProfileScreenProps {
  /** The role's own sections. */
  children?: ReactNode;
  /** Shown in the sign-out confirmation, for example when actions are waiting to be sent. */
  signOutWarning?: string | null;
}

export function ProfileScreen({ children, signOutWarning }: ProfileScreenProps): ReactElement {
  const { navigate } = useNavigation<NavigationProp<AccountStackParamList>>();
  const profile = useProfile();
  const { appearance, setAppearance } = useAppearanceStore();

  return (
    <Screen title="Profile">
      <ProfileSummary user={profile} />
      <ListGroup>
        <ListRow
          icon="person-outline"
          title="Your details"
          subtitle={formatMobile(profile.mobile)}
          onPress={() => navigate('EditProfile')}
        />
        {!profile.emailVerified && (
          <ListRow
            icon="mail-unread-outline"
            tone="warning"
            title="Confirm your email"
            subtitle="So we can send your invoices"
            onPress={() => navigate('ConfirmEmail')}
          />
        )}
        <ListRow icon="key-outline" title="Change password" onPress={() => navigate('ChangePassword')} />
      </ListGroup>
      {children}
      <Section title="Appearance">
        <ChipGroup
          label="Appearance"
          options={APPEARANCE_OPTIONS}
          value={appearance}
          onChange={setAppearance}
        />
      </Section>
      <Section title="Support">
        <ListGroup>
          <ListRow icon="help-circle-outline" title="Help" onPress={() => navigate('Help')} />
          <ListRow icon="document-text-outline" title="Terms of service" onPress={() => navigate('Terms')} />
          <ListRow
            icon="shield-checkmark-outline"
            title="Privacy policy"
            onPress={() => navigate('Privacy')}
          />
        </ListGroup>
      </Section>
      <Stack gap="sm">
        <SignOutButton warning={signOutWarning} />
        <Button label="Delete account" variant="dangerGhost" onPress={() => navigate('DeleteAccount')} />
        <Text variant="caption" color="muted" align="center">
          Brimful {APP_VERSION}
        </Text>
      </Stack>
    </Screen>
  );
}
