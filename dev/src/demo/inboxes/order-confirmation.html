<!doctype html>
<html lang="en">
  <head>
    <style>
      body {
        font-family: Arial, sans-serif;
        color: #333;
      }
    </style>
  </head>
  <body>
    <table role="presentation" width="600" align="center">
      <tr>
        <td><img src="https://shop.dekker-parts.example/logo.png" width="140" alt="Dekker Parts" /></td>
      </tr>
      <tr>
        <td>
          <h2>Order DP-58213 is confirmed</h2>
          <p>Thank you for your order. It leaves our Zwolle warehouse within <b>two working days</b>.</p>
          <table width="100%">
            <tr>
              <th>Item</th>
              <th>Quantity</th>
              <th>Amount</th>
            </tr>
            <tr>
              <td>Disc brake set</td>
              <td>120</td>
              <td>€4,680.00</td>
            </tr>
            <tr>
              <td>Belt drive</td>
              <td>120</td>
              <td>€5,040.00</td>
            </tr>
            <tr>
              <td>Torque sensor</td>
              <td>40</td>
              <td>€2,360.00</td>
            </tr>
            <tr>
              <td colspan="2"><b>Total</b></td>
              <td><b>€12,080.00</b></td>
            </tr>
          </table>
          <p><a href="https://shop.dekker-parts.example/orders/58213">Track this order</a></p>
          <hr />
          <p>Dekker Parts B.V. · Ampèrestraat 12, Zwolle</p>
        </td>
      </tr>
    </table>
  </body>
</html>
