import { useState } from 'react';

import { Notice } from '@/components/ui/Notice';
import { AccountSizeSheet } from '@/features/account/components/AccountSizeSheet';
import { useAccount } from '@/hooks/useAccount';

/** Asks for the account size that percent limits need. It shows nothing once the size is known. */
export function AccountSizePrompt() {
  const { accountSize } = useAccount();
  const [isOpen, setIsOpen] = useState(false);
  if (accountSize !== null) return null;
  return (
    <>
      <Notice
        action={{ label: 'Set size', onPress: () => setIsOpen(true) }}
        icon="wallet"
        message="Percent limits need your account size."
        tone="warning"
      />
      <AccountSizeSheet isVisible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
