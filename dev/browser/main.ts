const hasRoomForPanel = matchMedia('(min-width: 900px) and (min-height: 520px)').matches;

document.body.appendChild(document.createElement('div')).id = hasRoomForPanel ? 'desk' : 'phone';

if (hasRoomForPanel) void import('./desk/main');
else void import('./phone/main');
