import { Text, type TextProps } from '@/components/ui/Text';

type RiskDisclaimerProps = Pick<TextProps, 'style'>;

export function RiskDisclaimer({ style }: RiskDisclaimerProps) {
  return (
    <Text align="center" color="muted" style={style} variant="caption">
      Not financial advice. Trading involves risk.
    </Text>
  );
}
