import { isAvailableAsync, sendSMSAsync } from 'expo-sms';
import { Linking, Share } from 'react-native';

export const canMessage = () => isAvailableAsync();

/** Opens the device's own messaging with the text written. Whether it is then sent, nobody tells us for sure. */
export const openMessage = (phone: string, text: string): Promise<unknown> => sendSMSAsync(phone, text);

export const canShare = () => true;

export const shareText = (message: string): Promise<unknown> => Share.share({ message });

export const openLink = (url: string): Promise<unknown> => Linking.openURL(url);
