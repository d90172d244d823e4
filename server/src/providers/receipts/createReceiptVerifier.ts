import type { ProviderDependencies } from '../../context';
import type { Environment } from '../../environment';
import type { ReceiptVerifier } from './receiptVerifier';

/** Returns null when the provider is not configured. */
export const createReceiptVerifier: (
  environment: Environment,
  dependencies: ProviderDependencies,
) => ReceiptVerifier | null = () => null;
