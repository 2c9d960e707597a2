<FlexQueryResponse><FlexStatements><FlexStatement>
<Trades>
<Trade currency="USD" assetCategory="STK" symbol="GCM" multiplier="1" tradeDate="20260302" tradeTime="093406" quantity="100" tradePrice="1" />
<Trade currency="USD" assetCategory="STK" symbol="GCM" multiplier="1" tradeDate="20260318" tradeTime="093406" quantity="-4" tradePrice="30" />
<Trade currency="USD" assetCategory="OPT" symbol="SPX   260320C05000000" multiplier="100" tradeDate="20260319" tradeTime="100000" quantity="1" tradePrice="10" />
<Trade currency="USD" assetCategory="OPT" symbol="SPX   260320C05000000" multiplier="100" tradeDate="20260320" tradeTime="162000" quantity="-1" tradePrice="0" transactionType="BookTrade" />
</Trades>
<CorporateActions>
<CorporateAction symbol="GCM" description="GCM(CA0000000001) SPLIT 1 FOR 25 (GCM, EXAMPLE)" dateTime="2026-03-10, 20:25:00" />
<CorporateAction symbol="GCM.OLD" description="GCM(CA0000000001) SPLIT 1 FOR 25 (GCM.OLD, EXAMPLE)" dateTime="2026-03-10, 20:25:00" />
</CorporateActions>
<OptionEAE><OptionEAE symbol="SPX   260320C05000000" transactionType="Cash Settlement" proceeds="1500" /></OptionEAE>
</FlexStatement></FlexStatements></FlexQueryResponse>
