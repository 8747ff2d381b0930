<!doctype html>
<html lang="en">
  <body style="background: #0b2a3c; color: #fff">
    <div style="display: none">Battery passports, cargo bikes and the spring fair</div>
    <table role="presentation" width="640" align="center">
      <tr>
        <td><img src="cid:cover" width="640" alt="" /></td>
      </tr>
      <tr>
        <td>
          <h1>Battery passports are coming</h1>
          <p>Every e-bike battery sold in the EU will need a <b>digital passport</b>. Ask your cell supplier for:</p>
          <ol>
            <li>the carbon footprint of each pack</li>
            <li>the share of recycled cobalt and lithium</li>
            <li>test results for capacity and <i>cycle life</i></li>
          </ol>
          <p><a href="https://cycletrade.example/battery-passport">Read the checklist</a></p>
          <h2>In brief</h2>
          <ul>
            <li>Cargo bike sales grew by 14% in the Benelux.</li>
            <li>Stands at the spring fair are <s>€1,900</s> €1,500 for members.</li>
          </ul>
          <img src="https://cycletrade.example/open.gif" width="1" height="1" alt="" />
        </td>
      </tr>
    </table>
  </body>
</html>
