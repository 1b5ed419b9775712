import admin from './admin.json';
import appointment from './appointment.json';
import auth from './auth.json';
import booking from './booking.json';
import catalog from './catalog.json';
import category from './category.json';
import common from './common.json';
import date from './date.json';
import driver from './driver.json';
import inbox from './inbox.json';
import location from './location.json';
import message from './message.json';
import notificationChannel from './notificationChannel.json';
import order from './order.json';
import photo from './photo.json';
import profile from './profile.json';
import review from './review.json';
import ride from './ride.json';
import schedule from './schedule.json';
import search from './search.json';
import tourism from './tourism.json';

export const om = {
  admin,
  appointment,
  auth,
  booking,
  catalog,
  category,
  common,
  date,
  driver,
  inbox,
  location,
  message,
  notificationChannel,
  order,
  photo,
  profile,
  review,
  ride,
  schedule,
  search,
  tourism,
};
