import { act, renderHook } from '@testing-library/react-native';

import { ServicesContext } from './useServices';
import { useForm } from './useForm';

function renderForm(onSubmit = jest.fn()) {
  const services = { reportError: jest.fn() };
  const { result } = renderHook(
    () =>
      useForm({
        initialValues: { name: '' },
        validate: ({ name }) => ({ name: name ? undefined : 'Fill this in.' }),
        onSubmit,
      }),
    { wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext> },
  );
  return {
    result,
    onSubmit,
    typeName: (name) => act(async () => result.current.bindField('name').onChange(name)),
    submitForm: () => act(() => result.current.submit()),
  };
}

test('no error shows before the first Save', async () => {
  const { result, typeName } = renderForm();

  await typeName('');

  expect(result.current.errors).toEqual({});
});

test('an invalid form shows its error instead of saving', async () => {
  const { result, onSubmit, submitForm } = renderForm();

  await submitForm();

  expect(result.current.bindField('name').error).toBe('Fill this in.');
  expect(onSubmit).not.toHaveBeenCalled();
});

test('an error clears as the field is corrected', async () => {
  const { result, typeName, submitForm } = renderForm();
  await submitForm();

  await typeName('Valve');

  expect(result.current.errors).toEqual({});
});

test('a double tap on Save saves once', async () => {
  const { onSubmit, typeName, submitForm } = renderForm();
  await typeName('Valve');

  await submitForm();
  await submitForm();

  expect(onSubmit).toHaveBeenCalledTimes(1);
});

test('a failed save keeps what was typed and says so', async () => {
  const { result, typeName, submitForm } = renderForm(
    jest.fn().mockRejectedValue(new Error('ENOSPC')),
  );
  await typeName('Valve');

  await submitForm();

  expect(result.current).toMatchObject({
    values: { name: 'Valve' },
    submitError: expect.stringContaining('storage'),
  });
});

test('a failed save can be repeated', async () => {
  const { onSubmit, typeName, submitForm } = renderForm(
    jest.fn().mockRejectedValueOnce(new Error('ENOSPC')),
  );
  await typeName('Valve');
  await submitForm();

  await submitForm();

  expect(onSubmit).toHaveBeenCalledTimes(2);
});
