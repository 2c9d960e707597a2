import { Image } from 'expo-image';

type LogoProps = { size: number };

export function Logo({ size }: LogoProps) {
  return (
    <Image
      accessibilityLabel="Evenkeel"
      source={require('../../../assets/icon.png')}
      style={{ borderRadius: size * 0.26, height: size, width: size }}
    />
  );
}
