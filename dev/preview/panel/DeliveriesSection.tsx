import { useEffect, useState } from 'react';

import { pollDeliveries, type Delivery } from '@dev/fakes/deliveries';

const MAX_DELIVERY_COUNT = 6;
const URL_PATTERN = /(https?:\/\/\S+)/;

function LinkedText({ text }: { text: string }) {
  return text.split(URL_PATTERN).map((part, index) =>
    URL_PATTERN.test(part) ? (
      <a key={index} href={part} target="_blank" rel="noreferrer">
        Open the link
      </a>
    ) : (
      part
    ),
  );
}

export function DeliveriesSection({ apiUrl }: { apiUrl: string }) {
  const [deliveries, setDeliveries] = useState<Delivery[]>([]);
  useEffect(
    () => pollDeliveries({ apiUrl, httpAdapter: 'xhr' }, setDeliveries),
    [apiUrl],
  );

  const latestDeliveries = deliveries
    .filter(({ channel }) => channel !== 'push')
    .sort((first, second) => second.at.localeCompare(first.at))
    .slice(0, MAX_DELIVERY_COUNT);

  return (
    <section>
      <h2>Sent codes and mail</h2>
      {latestDeliveries.map(({ to, title, text, at }) => (
        <div key={`${at}:${to}`} className="panel-item">
          <strong>
            {title || 'Text message'} <small>{to}</small>
          </strong>
          <p>
            <LinkedText text={text} />
          </p>
        </div>
      ))}
      {latestDeliveries.length === 0 && <p>Nothing sent yet.</p>}
    </section>
  );
}
