import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { CenteredScreen } from '@/components/CenteredScreen';
import { OfflineNotice } from '@/components/OfflineNotice';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLabels } from '@/hooks/useLabels';
import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/useSession';

import { useSignIn } from './useSignIn';

const LOGO_SIZE = 88;
const LOGO_RADIUS = 20;
// A plain object, because expo-image does not take Unistyles styles.
const LOGO_STYLE = { width: LOGO_SIZE, height: LOGO_SIZE, borderRadius: LOGO_RADIUS };

function Benefit({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={styles.benefit}>
      <Icon name={icon} size={22} color="primary" />
      <Text variant="detail" style={styles.benefitText}>
        {text}
      </Text>
    </View>
  );
}

export function SignInScreen(): ReactElement {
  const { apple, google } = useServices().identityProviders;
  const { hasSessionExpired } = useSession();
  const { signIn, isSigningIn, errorMessage } = useSignIn();
  const isOnline = useIsOnline();
  const { job, time, material } = useLabels();

  return (
    <CenteredScreen>
      <View style={styles.brand}>
        <View style={styles.logo}>
          <Image source={require('@/assets/icon.png')} accessibilityLabel="" style={LOGO_STYLE} />
        </View>
        <Text role="heading" variant="display" color="primary">
          Jobslip
        </Text>
        <Text color="secondary" isCentered>
          {job.singular} tickets for the whole crew
        </Text>
      </View>

      <Card style={styles.benefits}>
        <Benefit
          icon="cloud-offline-outline"
          text={`Log ${time.lower} and ${material.lowerPlural}, signal or not`}
        />
        <Benefit icon="people-outline" text={`Everyone sees the same ${job.lowerPlural}, live`} />
        <Benefit icon="print-outline" text="Print signed tickets with your logo" />
      </Card>

      {hasSessionExpired && (
        <Notice message="Please sign in again with the same account. What you logged is safe on this phone." />
      )}
      <OfflineNotice action="Signing in" />
      {isOnline && errorMessage && <Notice tone="danger" message={errorMessage} />}

      <View style={styles.buttons}>
        {isSigningIn ? (
          <View role="status" style={styles.progress}>
            <Spinner />
            <Text color="secondary">Signing in…</Text>
          </View>
        ) : (
          <>
            <apple.Button onPress={() => signIn('apple')} />
            <google.Button onPress={() => signIn('google')} />
          </>
        )}
      </View>
      <Text variant="caption" color="secondary" isCentered>
        Apple and Google are separate accounts. Use the same one on every phone.
      </Text>
    </CenteredScreen>
  );
}

const styles = StyleSheet.create((theme) => ({
  brand: { alignItems: 'center', gap: 4 },
  logo: { marginBottom: 14, borderRadius: LOGO_RADIUS, boxShadow: theme.raisedShadow },
  benefits: { gap: theme.space.card, marginVertical: 16 },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  benefitText: { flex: 1 },
  buttons: { justifyContent: 'center', gap: theme.space.gap, minHeight: 110 },
  progress: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 10 },
}));
