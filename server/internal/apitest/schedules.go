package apitest

import (
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"wanza.et/server/api"
	"wanza.et/server/internal/localtime"
)

// NewDailyHours returns the same interval on all seven weekdays. opens and closes are HH:MM.
func NewDailyHours(opens, closes string, slotMinutes int) []api.OpeningHours {
	return lo.Times(7, func(weekday int) api.OpeningHours {
		return api.OpeningHours{Weekday: weekday, Opens: opens, Closes: closes, SlotMinutes: slotMinutes}
	})
}

// GetLocalTime returns the instant at clock (HH:MM in Addis Ababa), dayOffset days after StartTime's Monday.
func GetLocalTime(dayOffset int, clock string) time.Time {
	date := localtime.StartOfDay(StartTime).AddDate(0, 0, dayOffset).Format(time.DateOnly)
	return lo.Must(time.ParseInLocation("2006-01-02 15:04", date+" "+clock, localtime.Zone)).UTC()
}

// SetHours replaces the hours of the provider's default schedule.
func (p *Provider) SetHours(hours ...api.OpeningHours) api.HoursResult {
	p.server.t.Helper()
	return Decode[api.HoursResult](p.Put("/me/provider/hours", api.HoursInput{Hours: append([]api.OpeningHours{}, hours...)}))
}

// AddSchedule creates a further schedule with hours and returns its id.
func (p *Provider) AddSchedule(name string, hours ...api.OpeningHours) uuid.UUID {
	p.server.t.Helper()
	created := Decode[api.Schedule](p.Post("/me/provider/schedules", api.ScheduleInput{Name: name}))
	input := api.HoursInput{ScheduleID: &created.ID, Hours: append([]api.OpeningHours{}, hours...)}
	return Decode[api.HoursResult](p.Put("/me/provider/hours", input)).Schedule.ID
}

// BlockTime blocks a range of the provider's default schedule.
func (p *Provider) BlockTime(start, end time.Time) api.BlockedTimeResult {
	p.server.t.Helper()
	return Decode[api.BlockedTimeResult](p.Post("/me/provider/blocked-times", api.BlockedTimeInput{Start: start, End: end}))
}

// EnableInstantConfirmation makes the provider's default schedule accept bookings automatically.
func (p *Provider) EnableInstantConfirmation() {
	p.server.t.Helper()
	Decode[api.Schedule](p.Patch("/me/provider/schedules/"+p.ScheduleID.String(), api.ScheduleUpdate{InstantConfirmation: new(true)}))
}

// ListFreeClocks returns the local start (HH:MM) of each free slot, dayOffset days after StartTime's Monday.
func (p *Provider) ListFreeClocks(dayOffset int) []string {
	p.server.t.Helper()
	date := GetLocalTime(dayOffset, "12:00").Format(time.DateOnly)
	page := Decode[api.SlotPage](p.Get("/providers/" + p.ProviderID.String() + "/slots?fromDate=" + date + "&toDate=" + date))
	return lo.Map(page.Items, func(slot api.Slot, _ int) string { return slot.Start.In(localtime.Zone).Format("15:04") })
}
