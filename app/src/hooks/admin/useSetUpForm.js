import { firstAdmin } from '../../../../rules/schemas/admin.js';
import { useSession } from '../../context/SessionContext';
import { setUpPractice } from '../../services/admin';
import { useSchemaForm } from '../useSchemaForm';

export const useSetUpForm = () =>
  useSchemaForm({
    schema: firstAdmin,
    defaultValues: { setupCode: '', fullName: '', email: '', password: '' },
    send: setUpPractice,
    onSuccess: useSession().signIn,
  });
