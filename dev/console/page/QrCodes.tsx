import { SAMPLE_CODES } from '../../network/sample-codes';

function Codes({ payable }: { payable: boolean }) {
  const codes = Object.entries(SAMPLE_CODES).filter(([, code]) => code.payable === payable);
  return (
    <ul className="codes">
      {codes.map(([name, { title, note }]) => (
        <li key={name}>
          <a href={`/qr/${name}.png`} download>
            <img src={`/qr/${name}.png`} alt="" />
            <h3>{title}</h3>
            <p className="muted">{note}</p>
          </a>
        </li>
      ))}
    </ul>
  );
}

export function QrCodes() {
  return (
    <>
      <h2>Codes to pay</h2>
      <p className="muted">A click saves the picture. Choose it in the app’s scanner: no webcam is needed.</p>
      <Codes payable />
      <h2>Codes that are refused</h2>
      <Codes payable={false} />
    </>
  );
}
