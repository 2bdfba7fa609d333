import type { NewPhoto } from '../device/photoStore';
import articleUrl from './images/article.png';
import bookingUrl from './images/booking.png';
import itineraryUrl from './images/itinerary.png';
import messageUrl from './images/message.png';
import parcelUrl from './images/parcel.png';
import photoUrl from './images/photo.png';
import restaurantUrl from './images/restaurant.png';
import ticketUrl from './images/ticket.png';
import wifiUrl from './images/wifi.png';

export interface SampleScreenshot {
  name: string;
  url: string;
}

const MINUTE_MS = 60_000;

const DEMO_SCREENSHOTS = [
  { name: 'Booking', url: bookingUrl, ageMinutes: 2 },
  { name: 'Parcel', url: parcelUrl, ageMinutes: 26 },
  { name: 'Wi-Fi', url: wifiUrl, ageMinutes: 75 },
  { name: 'SMS code', url: messageUrl, ageMinutes: 190 },
  { name: 'Restaurant', url: restaurantUrl, ageMinutes: 1560 },
];

export const SAMPLE_SCREENSHOTS: SampleScreenshot[] = [
  { name: 'Ticket', url: ticketUrl },
  { name: 'Very tall', url: itineraryUrl },
  { name: 'Only text', url: articleUrl },
  { name: 'No text', url: photoUrl },
  ...DEMO_SCREENSHOTS,
];

export async function loadSampleImage({
  url,
}: SampleScreenshot): Promise<Blob> {
  const response = await fetch(url);
  return response.blob();
}

export function loadDemoPhotos(): Promise<NewPhoto[]> {
  return Promise.all(
    DEMO_SCREENSHOTS.map(async sample => ({
      name: sample.name,
      image: await loadSampleImage(sample),
      createdAtMs: Date.now() - sample.ageMinutes * MINUTE_MS,
    })),
  );
}
