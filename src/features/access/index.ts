export { AddressField } from './components/AddressField';
export { FaultBanner } from './components/FaultBanner';
export { SecretField } from './components/SecretField';
export { SubmitButton } from './components/SubmitButton';
export { useSavingForm } from './hooks/use-saving-form';
export { confirmExposure, confirmRemoval } from './model/confirmations';
export {
  addressField,
  nameField,
  optionalSecretField,
  sameOrigin,
  secretField,
} from './model/fields';
export { rethrowWithLoopbackHint } from './model/loopback';
