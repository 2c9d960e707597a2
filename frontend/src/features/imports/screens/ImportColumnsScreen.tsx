import { ColumnsForm } from '@/features/imports/components/ColumnsForm';
import { ImportLoader } from '@/features/imports/components/ImportLoader';
import { goBack } from '@/utils/navigation';

/** Corrects the columns that were matched by name. */
export function ImportColumnsScreen() {
  return (
    <ImportLoader>
      {(detail) =>
        detail.mapping && <ColumnsForm detail={detail} mapping={detail.mapping} onSaved={goBack} />
      }
    </ImportLoader>
  );
}
