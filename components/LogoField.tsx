import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useAction } from '@/hooks/useAction';
import type { Form } from '@/hooks/useForm';
import { useServices } from '@/hooks/useServices';
import type { CompanyProfileValues } from '@/models/companyProfile';

import { FileImage } from './FileImage';
import { MediaImage } from './MediaImage';
import { Button } from './ui/Button';
import { Card } from './ui/Card';
import { IconTile } from './ui/IconTile';
import { Text } from './ui/Text';

const PREVIEW_SIZE = 72;

function LogoPreview({ logoUrl, pickedLogoUri }: CompanyProfileValues): ReactElement {
  const imageProps = { accessibilityLabel: 'Company logo', contentFit: 'contain' } as const;
  if (!pickedLogoUri && !logoUrl) return <IconTile icon="image-outline" size={PREVIEW_SIZE} />;
  return (
    <View style={styles.preview}>
      {pickedLogoUri ? (
        <FileImage uri={pickedLogoUri} {...imageProps} />
      ) : (
        logoUrl && <MediaImage address={logoUrl} style={styles.image} {...imageProps} />
      )}
    </View>
  );
}

export function LogoField({ form }: { form: Form<CompanyProfileValues> }): ReactElement {
  const { imageSource } = useServices();
  const hasLogo = Boolean(form.values.pickedLogoUri ?? form.values.logoUrl);
  const pickLogo = useAction(async () => {
    const pickedLogoUri = await imageSource.pickLogo();
    if (pickedLogoUri) form.setValues({ pickedLogoUri });
  });

  return (
    <Card style={styles.card}>
      <LogoPreview {...form.values} />
      <View style={styles.details}>
        <Text variant="detail" color="secondary">
          Your logo prints on every ticket.
        </Text>
        <View style={styles.actions}>
          <Button
            title={hasLogo ? 'Change logo' : 'Add logo'}
            variant="tinted"
            isCompact
            isLoading={pickLogo.isRunning}
            onPress={pickLogo.run}
          />
          {hasLogo && (
            <Button
              title="Remove"
              accessibilityLabel="Remove logo"
              variant="plain"
              tone="danger"
              isCompact
              onPress={() => form.setValues({ logoUrl: null, pickedLogoUri: null })}
            />
          )}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: theme.space.card },
  preview: {
    padding: 4,
    width: PREVIEW_SIZE,
    height: PREVIEW_SIZE,
    borderRadius: theme.radius.card,
    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.paper,
  },
  image: { flex: 1 },
  details: { flex: 1, gap: 8 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
}));
