/** The export to get from each recognised broker. */
export const EXPORT_GUIDES: Record<string, string> = {
  Binance: 'Trade History for spot or futures. The transaction statement has no prices.',
  Bybit: 'Closed P&L for derivatives, or Trade History for spot.',
  Coinbase: 'The transaction history statement as CSV, or a Pro fills report.',
  cTrader: 'The History tab as xlsx, or a statement as CSV.',
  DEGIRO: 'Transactions as CSV, in any language. The account statement has no trades.',
  eToro: 'The whole Account Statement as xlsx, in English.',
  Fidelity: 'The account history from Activity & Orders, as CSV.',
  'Interactive Brokers':
    'An Activity Statement as CSV, or a Flex query with all Trades fields as CSV or XML.',
  Kraken: 'The Trades export. The Ledgers export has no prices.',
  KuCoin: 'Filled spot orders as CSV or xlsx.',
  'MetaTrader 4 and 5': 'The report from the History tab, as HTML or xlsx.',
  NinjaTrader: 'The Executions or Trades grid from Trade Performance, as CSV.',
  Robinhood: 'The account activity report as CSV.',
  Schwab: 'Transactions from History, as CSV.',
  tastytrade: 'Transactions from History, as CSV.',
  thinkorswim: 'The Account Statement as CSV, with Cash Balance for the fees.',
  'Trading 212': 'History as CSV, with orders included.',
  TradingView: 'Order History or Balance History from Paper Trading.',
  Tradovate: 'The Fills report, which has fees. Orders and Performance work too.',
  Webull: 'Order history as CSV. Shares and options come as separate files.',
};
