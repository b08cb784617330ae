import type { PassServer, WalletService } from "../services";

/** Apple Wallet is on iOS only. */
export const createWallet: (server: PassServer) => WalletService | null = () => null;
