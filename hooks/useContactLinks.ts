import { Linking, Platform } from 'react-native';

import { showToast } from '@/components/ui/toasts';
import { createMailUrl, createMapsUrls, createPhoneUrl } from '@/models/contactLinks';

/** `canOpenURL` needs manifest entries on Android, so each link is opened and a refusal caught. */
async function openFirstUrl([url, ...otherUrls]: string[], failureMessage: string): Promise<void> {
  if (url === undefined) return showToast({ message: failureMessage, isError: true });
  await Linking.openURL(url).catch(() => openFirstUrl(otherUrls, failureMessage));
}

const CONTACT_LINKS = {
  openMaps: (address: string) =>
    openFirstUrl(createMapsUrls(address, Platform.OS), 'No maps app could be opened.'),
  callPhone: (phone: string) =>
    openFirstUrl([createPhoneUrl(phone)], `This device couldn’t call ${phone}.`),
  writeMail: (email: string, subject?: string) =>
    openFirstUrl(
      [createMailUrl(email, subject)],
      `No mail app could be opened. Write to ${email}.`,
    ),
};

/** Opens the maps, phone and mail apps, and shows a failure as a toast. */
export function useContactLinks(): typeof CONTACT_LINKS {
  return CONTACT_LINKS;
}
