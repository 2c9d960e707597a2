import * as AppleAuthentication from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import type { ComponentType } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { Radii } from '@/constants/theme';

type AppleButtonProps = { onPress: () => void };
type AppleCredential = { authorizationCode: string; identityToken: string; nonce: string };

export type AppleSignIn = {
  /** Renders nothing where Apple sign-in is unavailable. */
  Button: ComponentType<AppleButtonProps>;
  requestCredential: () => Promise<AppleCredential | 'cancelled'>;
};

function AppleButton({ onPress }: AppleButtonProps) {
  if (Platform.OS !== 'ios') return null;
  return (
    <AppleAuthentication.AppleAuthenticationButton
      buttonStyle={AppleAuthentication.AppleAuthenticationButtonStyle.WHITE}
      buttonType={AppleAuthentication.AppleAuthenticationButtonType.SIGN_IN}
      cornerRadius={Radii.card}
      onPress={onPress}
      style={styles.button}
    />
  );
}

async function requestCredential(): Promise<AppleCredential | 'cancelled'> {
  const nonce = randomUUID();
  try {
    const { authorizationCode, identityToken } = await AppleAuthentication.signInAsync({
      // The token carries only the hash, so a leaked token cannot be presented without `nonce`.
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
      requestedScopes: [AppleAuthentication.AppleAuthenticationScope.EMAIL],
    });
    if (!authorizationCode || !identityToken)
      throw new Error('Apple returned no identityToken or authorizationCode');
    return { authorizationCode, identityToken, nonce };
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED')
      return 'cancelled';
    throw error;
  }
}

export const deviceAppleSignIn: AppleSignIn = { Button: AppleButton, requestCredential };

const styles = StyleSheet.create({
  button: { height: 50 },
});
