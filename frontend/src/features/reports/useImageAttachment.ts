import { useState } from 'react';

import { REPORT_ERROR_MESSAGES } from '@/services/api/errorMessages/reports';
import type { PickedFile } from '@/services/filePicker';
import { useServices } from '@/services/services';

const MAX_IMAGE_BYTES = 15 * 1024 * 1024;
const PROBLEM_MESSAGES = {
  denied:
    'Evenkeel isn’t allowed to use the camera. Allow it in Settings, or choose a photo or type instead.',
  tooLarge: REPORT_ERROR_MESSAGES.imageTooLarge,
  unavailable: 'That picture couldn’t be opened. Try again, or choose another.',
};

/** The composer's chart image, and why the last attempt to add one failed. */
export function useImageAttachment() {
  const { filePicker } = useServices();
  const [image, setImage] = useState<PickedFile>();
  const [problem, setProblem] = useState<keyof typeof PROBLEM_MESSAGES>();

  async function pickImage(source: 'camera' | 'library') {
    setProblem(undefined);
    const result = await filePicker.pickImage(source).catch(() => 'unavailable' as const);
    if (result === 'cancelled') return;
    if (typeof result === 'string') setProblem(result);
    else if ((result.sizeBytes ?? 0) > MAX_IMAGE_BYTES) setProblem('tooLarge');
    else setImage(result);
  }

  function clearImage() {
    setImage(undefined);
    setProblem(undefined);
  }

  const settingsAction = { label: 'Settings', onPress: () => void filePicker.openSettings() };
  const notice = problem && {
    action: problem === 'denied' ? settingsAction : undefined,
    message: PROBLEM_MESSAGES[problem],
  };
  return { clearImage, image, notice, pickImage };
}
