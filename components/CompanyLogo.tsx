import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Avatar } from '@/components/ui/Avatar';
import { useWorkspace } from '@/hooks/useWorkspace';

import { MediaImage } from './MediaImage';

/** The workspace's logo, or its initials while it has none on this phone. */
export function CompanyLogo({ size }: { size: number }): ReactElement {
  const { name, logoUrl } = useWorkspace();
  const initials = <Avatar name={name} size={size} isSquare />;
  if (logoUrl === null) return initials;
  return (
    <MediaImage
      address={logoUrl}
      contentFit="contain"
      fallback={initials}
      style={styles.logo(size)}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  logo: (size: number) => ({
    width: size,
    height: size,
    borderRadius: theme.radius.input,
    backgroundColor: theme.colors.paper,
  }),
}));
