import { Share } from 'react-native';

/** The link goes in `message`, because Android ignores the `url` option. */
export async function shareDeviceLink({ title, url }: { title: string; url: string }) {
  await Share.share({ title, message: `${title}\n${url}` }, { subject: title });
}
