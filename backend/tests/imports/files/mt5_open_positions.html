<table>
<tr><td>Cuenta:<td>1 (EUR, demo, demo, Hedge)
<tr><td>Posiciones
<tr><td>Hora<td>Posición<td>Símbolo<td>Tipo<td>Volumen<td>Precio<td>S / L<td>T / P<td>Hora<td>Precio<td>Comisión<td>Swap<td>Beneficio
<tr><td>2026.03.16 10:00:00<td>1<td>GBPJPY+<td>buy<td>0.09 / 0.1<td>190.000<td><td><td>2026.03.16 11:00:00<td>190.100<td>-1.00<td>0.00<td>5.00
<tr><td>Posiciones abiertas
<tr><td>Hora<td>Posición<td>Símbolo<td>Tipo<td>Volumen<td>Precio<td>S / L<td>T / P<td>Precio de mercado<td>Swap<td>Beneficio<td>Comentario
<tr><td>2026.03.17 10:00:00<td>2<td>GOLD_<td>sell<td>1<td>2900.00<td><td><td>2890.00<td>0.00<td>900.00<td>
</table>
