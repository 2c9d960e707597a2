import { useState, type RefObject } from 'react';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { IconButton } from '@/components/ui/IconButton';
import { showToast } from '@/components/ui/Toasts';
import { useServices } from '@/services/services';

type ShareImageButtonProps = {
  /** A view with `collapsable={false}`. */
  target: RefObject<View | null>;
  title: string;
};

/** Renders `target` to a PNG and opens the share sheet. */
export function ShareImageButton({ target, title }: ShareImageButtonProps) {
  const { sharing } = useServices();
  const [isSharing, setIsSharing] = useState(false);

  async function shareImage() {
    setIsSharing(true);
    await captureRef(target, { format: 'png' })
      .then((uri) => sharing.shareImage(uri, title))
      .catch(() => showToast({ message: 'Try again.', title: 'Couldn’t share the image', tone: 'danger' }));
    setIsSharing(false);
  }

  return <IconButton color="accent" icon="share" isDisabled={isSharing} label="Share" onPress={shareImage} />;
}
