import { router } from 'expo-router';
import { errorMessage } from '@/core/error-message';
import type { PickedFile } from '@/platform/files';
import { importFiles } from '@/state/importing';
import { showNotice } from '@/state/notice';
import { isWelcoming } from '@/state/onboarding';

/** Imports behind the map, where the progress is shown. */
export async function startImport(choice: PickedFile[] | Promise<PickedFile[]>): Promise<void> {
  try {
    const files = await choice;
    if (files.length === 0) return;
    if (!isWelcoming()) router.navigate('/');
    await importFiles(files);
  } catch (error) {
    showNotice({ message: `The files could not be opened. ${errorMessage(error)}`, problem: true });
  }
}
