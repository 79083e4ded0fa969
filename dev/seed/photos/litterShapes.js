function drawGlassBottle(color) {
  return `
    <path d="M-15-140H15V-84Q15-62 33-48Q43-39 43-20V122Q43 136 29 136H-29Q-43 136-43 122V-20Q-43-39-33-48Q-15-62-15-84Z" fill="${color}"/>
    <rect x="-18" y="-146" width="36" height="34" rx="5" fill="#D9B54A"/>
    <path d="M-43 14H43V92H-43Z" fill="#F3EFE0"/>
    <circle cy="53" r="20" fill="#B8473D"/>
    <path d="M-28-22V118" stroke="#FFF" stroke-opacity=".35" stroke-width="9" stroke-linecap="round"/>`;
}

function drawCan(color) {
  return `
    <rect x="-35" y="-76" width="70" height="152" rx="8" fill="#CDD3DB"/>
    <path d="M-35-66H35L42-54V-8L33 6 42 22V56L35 66H-35L-42 56V10L-35-4-42-18V-54Z" fill="${color}"/>
    <path d="M-42 26Q-8 26 8-4T42-34V-14Q24-12 16 10T-42 44Z" fill="#FFF" opacity=".9"/>
    <path d="M-24-54V54" stroke="#FFF" stroke-opacity=".3" stroke-width="9" stroke-linecap="round"/>`;
}

/** SVG markup of each item, centred on the origin. */
export const LITTER_SHAPES = {
  greenBottle: drawGlassBottle('#2FA889'),
  brownBottle: drawGlassBottle('#A8622A'),
  redCan: drawCan('#D9453C'),
  blueCan: drawCan('#3E86DA'),
  plasticBottle: `
    <path d="M-15-112H15Q44-84 44-58V-30Q36-22 44-14V62Q36 70 44 78V112Q44 128 26 128H-26Q-44 128-44 112V78Q-36 70-44 62V-14Q-36-22-44-30V-58Q-44-84-15-112Z" fill="#CFE9F2" opacity=".92"/>
    <rect x="-19" y="-134" width="38" height="24" rx="4" fill="#2E7FD6"/>
    <path d="M-44-6H44V54H-44Z" fill="#FFD743"/>
    <path d="M0 6Q24 38 0 42Q-24 38 0 6Z" fill="#2E7FD6"/>
    <path d="M-27-60V108" stroke="#FFF" stroke-opacity=".6" stroke-width="8" stroke-linecap="round"/>`,
  cup: `
    <path d="M6-70L16-128 46-140" fill="none" stroke="#E2574C" stroke-width="9"/>
    <path d="M-50-60H50L36 84H-36Z" fill="#F6F3EA"/>
    <path d="M-46-16H46L40 42H-40Z" fill="#E9A23B"/>
    <circle cy="13" r="16" fill="#F6F3EA"/>
    <rect x="-57" y="-76" width="114" height="19" rx="7" fill="#D7DBDF"/>`,
  shards: `
    <path d="M-80-20L-30-62-18 0ZM6-46L58-30 22-2ZM-44 26L10 16-8 74ZM36 22L84 10 70 56 44 50Z" fill="#5FD3D0" stroke="#D7FAF7" stroke-width="3" stroke-linejoin="round"/>`,
  newspaper: `
    <path d="M-84-96L104-112 112 104-76 122Z" fill="#CFCBBE"/>
    <path d="M-96-114H92V84L62 114H-96Z" fill="#F0ECDF"/>
    <path d="M92 84H62V114Z" fill="#BBB7AA"/>
    <path d="M-78-86H74" stroke="#33363B" stroke-width="22"/>
    <path d="M-78-56H0V14H-78Z" fill="#7FA9DD"/>
    <path d="M14-50H74M14-30H74M14-10H74M14 10H74M-78 36H74M-78 56H74M-78 76H40" stroke="#8D8C87" stroke-width="6"/>`,
  box: `
    <path d="M-84-70L-100-122H100L84-70 136-82V82L84 70 98 120H-98L-84 70-132 84V-84Z" fill="#D2A266"/>
    <path d="M-84-70H84V70H-84Z" fill="#A2733F"/>
    <path d="M-84-70H84L58-44H-58V46L-84 70Z" fill="#7F572D"/>
    <path d="M0-122V-70M0 70V120" stroke="#EBD3A6" stroke-width="24"/>`,
  peel: `
    <path d="M-8-84H10L16-30Q60-26 112 26Q56 26 20 2Q40 56 12 110Q-22 60-14 6Q-48 48-108 44Q-70-12-16-30Z" fill="#F2CE45"/>
    <path d="M2-20Q12 40 10 84M-8-16Q-44 8-80 32" fill="none" stroke="#FBEFB4" stroke-width="11" stroke-linecap="round"/>
    <path d="M-9-98H11V-78H-9Z" fill="#5C4422"/>`,
  apple: `
    <path d="M0-36Q40-60 54-18Q26-14 28 6Q30 24 50 24Q34 64 0 52Q-46 66-56 4Q-56-58 0-36Z" fill="#D24B3E"/>
    <path d="M54-18Q26-14 28 6Q30 24 50 24" fill="none" stroke="#F6E9C4" stroke-width="9"/>
    <path d="M0-36Q0-72 34-70Q28-42 0-36Z" fill="#86B84A"/>`,
  sack: `
    <path d="M-16-92L-48-140-4-124 40-144 18-92Q116-56 118 42Q118 128 0 128Q-120 128-118 40Q-112-56-16-92Z" fill="#1F2A2B"/>
    <path d="M-22-70Q-78-24-80 56M8-66Q22-10 10 44M32-68Q80-30 86 26" fill="none" stroke="#4A5C5E" stroke-width="8" stroke-linecap="round"/>
    <path d="M-22-93H24" stroke="#FFD743" stroke-width="11" stroke-linecap="round"/>`,
  monitor: `
    <path d="M60 80Q150 170 190 90" fill="none" stroke="#17181B" stroke-width="8"/>
    <path d="M-20 80H20V116H62V132H-62V116H-20Z" fill="#A9AEB6"/>
    <rect x="-146" y="-100" width="292" height="190" rx="12" fill="#C9CDD3"/>
    <path d="M-132-86H132V70H-132Z" fill="#232A3D"/>
    <path d="M-132-86H10L-80 70H-132Z" fill="#313B57"/>
    <path d="M44-14L-30-70M44-14L100-86M44-14L132 10M44-14L64 70M44-14L-50 46" stroke="#B9C8E6" stroke-width="3"/>`,
  keyboard: `
    <rect x="-132" y="-50" width="264" height="100" rx="10" fill="#24262B"/>
    <path d="M-118-30H120M-118-8H120M-118 14H120" stroke="#8A8F99" stroke-width="16" stroke-dasharray="17 5"/>
    <path d="M-62 35H62" stroke="#8A8F99" stroke-width="14"/>`,
  sofa: `
    <rect x="-200" y="-112" width="400" height="206" rx="34" fill="#B56A35"/>
    <path d="M-158-42H-3V98H-158ZM3-42H158V98H3Z" fill="#E8A060" stroke="#C98244" stroke-width="6" stroke-linejoin="round"/>
    <path d="M-184-50V82M184-50V82" stroke="#D08648" stroke-width="58" stroke-linecap="round"/>
    <path d="M-100-78H110" stroke="#87491F" stroke-width="11" stroke-dasharray="0 67" stroke-linecap="round"/>
    <path d="M50 14L78 2 90 18 116 16 96 44 72 34Z" fill="#F6EBCB"/>`,
  tyre: `
    <circle r="92" fill="none" stroke="#1E1F22" stroke-width="64"/>
    <circle r="118" fill="none" stroke="#37393E" stroke-width="14" stroke-dasharray="14 9"/>
    <circle r="76" fill="none" stroke="#44464C" stroke-width="5"/>`,
  pallet: `
    <path d="M-130-124V124M0-124V124M130-124V124" stroke="#85633A" stroke-width="32"/>
    <path d="M-154-104H154M-154-52H154M-154 0H60M-154 52H154M-154 104H154" stroke="#D5B07A" stroke-width="38"/>`,
  canister: `
    <path d="M36-128H74V-92H36Z" fill="#25262A"/>
    <path d="M-62-84V-116H4V-84" fill="none" stroke="#C23F38" stroke-width="18" stroke-linejoin="round"/>
    <rect x="-88" y="-96" width="176" height="220" rx="22" fill="#E2574C"/>
    <path d="M0-48L60 62H-60Z" fill="#FFD743" stroke="#25262A" stroke-width="7" stroke-linejoin="round"/>
    <path d="M0-10V24M0 44V45" stroke="#25262A" stroke-width="11" stroke-linecap="round"/>`,
  battery: `
    <path d="M-10-72H10V-58H-10Z" fill="#CDD3DB"/>
    <rect x="-27" y="-62" width="54" height="128" rx="7" fill="#202226"/>
    <rect x="-27" y="-62" width="54" height="46" rx="7" fill="#DB8F3E"/>
    <path d="M-10-39H10M0-49V-29M-10 42H10" stroke="#FFF" stroke-width="5"/>`,
};
