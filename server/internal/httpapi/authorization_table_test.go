package httpapi_test

// callerSet is a bit set of the kinds of caller.
type callerSet int

const (
	anonymous callerSet = 1 << iota
	client
	provider
	driver
	admin
	pendingProvider
	pendingDriver
	suspended

	anyProvider = provider | pendingProvider
	anyDriver   = driver | pendingDriver
	active      = client | anyProvider | anyDriver | admin
	signedIn    = active | suspended
	everyone    = signedIn | anonymous
)

// ownership says what an allowed caller gets for a sample request that was built for another account.
type ownership int

const (
	// unowned requests name no private record, and so succeed.
	unowned ownership = iota
	// ownedRecord requests name the other account's record, which is a 404.
	ownedRecord
	// ownedCode requests submit the other account's verification code, which is a 400.
	ownedCode
)

type accessRule struct {
	allowedCallers callerSet
	ownership      ownership
}

// accessRules restates the product's access rules without reading x-access, so that a wrong value there fails.
var accessRules = map[string]accessRule{
	"getHealth":            {everyone, unowned},
	"getReadiness":         {everyone, unowned},
	"register":             {everyone, unowned},
	"resendCode":           {everyone, unowned},
	"verifyRegistration":   {everyone, unowned},
	"login":                {everyone, unowned},
	"refreshSession":       {everyone, unowned},
	"logout":               {everyone, unowned},
	"requestPasswordReset": {everyone, unowned},
	"confirmPasswordReset": {everyone, unowned},

	"searchProviders":     {everyone, unowned},
	"searchDrugs":         {everyone, unowned},
	"getProvider":         {everyone, unowned},
	"listSlots":           {everyone, unowned},
	"listProviderCatalog": {everyone, unowned},
	"listProviderReviews": {everyone, unowned},
	"listFavorites":       {client | provider, unowned},
	"addFavorite":         {client | provider, unowned},
	"removeFavorite":      {client | provider, unowned},

	"getMe":                 {signedIn, unowned},
	"updateMe":              {signedIn, unowned},
	"deleteAccount":         {signedIn, unowned},
	"changePassword":        {active, unowned},
	"requestEmailChange":    {active, unowned},
	"confirmEmailChange":    {active, ownedCode},
	"listFamilyMembers":     {active, unowned},
	"createFamilyMember":    {active, unowned},
	"updateFamilyMember":    {active, ownedRecord},
	"deleteFamilyMember":    {active, ownedRecord},
	"listAddresses":         {active, unowned},
	"createAddress":         {active, unowned},
	"updateAddress":         {active, ownedRecord},
	"deleteAddress":         {active, ownedRecord},
	"listNotifications":     {active, unowned},
	"markNotificationsRead": {active, unowned},
	"createUpload":          {active, unowned},
	"downloadUpload":        {active, ownedRecord},
	"createReport":          {active, unowned},
	"listMyReports":         {active, unowned},
	"updateReport":          {active, ownedRecord},
	"deleteReport":          {active, ownedRecord},

	"listProviderApplications": {admin, unowned},
	"setProviderStatus":        {admin, unowned},
	"listDriverApplications":   {admin, unowned},
	"setDriverStatus":          {admin, unowned},
	"listReports":              {admin, unowned},
	"setReportStatus":          {admin, unowned},
	"searchUsers":              {admin, unowned},
	"setUserStatus":            {admin, unowned},
	"releasePhone":             {admin, unowned},
	"listAuditEntries":         {admin, unowned},
	"getFareSettings":          {admin, unowned},
	"saveFareSettings":         {admin, unowned},

	"getMyProvider":        {anyProvider, unowned},
	"saveMyProvider":       {anyProvider, ownedRecord},
	"getProviderDashboard": {provider, unowned},
	"listSchedules":        {anyProvider, unowned},
	"createSchedule":       {anyProvider, unowned},
	"updateSchedule":       {anyProvider, ownedRecord},
	"deleteSchedule":       {anyProvider, ownedRecord},
	"saveHours":            {anyProvider, unowned},
	"listBlockedTimes":     {anyProvider, unowned},
	"createBlockedTime":    {anyProvider, unowned},
	"deleteBlockedTime":    {anyProvider, ownedRecord},
	"listMyCatalog":        {anyProvider, unowned},
	"createCatalogItem":    {anyProvider, unowned},
	"updateCatalogItems":   {anyProvider, unowned},
	"importCatalog":        {anyProvider, unowned},
	"exportCatalog":        {anyProvider, unowned},
	"updateCatalogItem":    {anyProvider, ownedRecord},
	"deleteCatalogItem":    {anyProvider, ownedRecord},

	"createBooking":           {client | provider, ownedRecord},
	"previewBooking":          {client | provider, unowned},
	"listBookings":            {client | anyProvider, unowned},
	"getBooking":              {client | anyProvider, ownedRecord},
	"changeBookingState":      {client | anyProvider, ownedRecord},
	"listMessages":            {client | anyProvider, ownedRecord},
	"sendMessage":             {client | anyProvider, ownedRecord},
	"markMessagesRead":        {client | anyProvider, ownedRecord},
	"updateBooking":           {client | provider, ownedRecord},
	"removeBooking":           {client | provider, ownedRecord},
	"rescheduleBooking":       {client | provider, ownedRecord},
	"enableEarlierSlotAlert":  {client | provider, ownedRecord},
	"disableEarlierSlotAlert": {client | provider, ownedRecord},
	"sendQuote":               {provider, ownedRecord},
	"confirmQuote":            {client | provider, ownedRecord},
	"createReview":            {client | provider, ownedRecord},
	"updateReview":            {client | provider, ownedRecord},
	"deleteReview":            {client | provider, ownedRecord},
	"listMyReviews":           {client | provider, unowned},
	"listPatientRecords":      {client | provider, unowned},

	"getAmbulanceAvailability": {client | provider, unowned},
	"createRide":               {client | provider, ownedRecord},
	"previewRide":              {client | provider, ownedRecord},
	"switchToPickup":           {client | provider, ownedRecord},
	"retryRide":                {client | anyProvider, ownedRecord},
	"changeRideState":          {active, ownedRecord},

	"getMyDriver":        {anyDriver, unowned},
	"saveMyDriver":       {anyDriver, ownedRecord},
	"requestFleetLink":   {anyDriver, unowned},
	"leaveFleet":         {anyDriver, unowned},
	"getPresence":        {driver, unowned},
	"savePresence":       {driver, unowned},
	"listOffers":         {driver, unowned},
	"listJobs":           {driver, unowned},
	"declineOffer":       {driver, ownedRecord},
	"listFleetDrivers":   {provider, unowned},
	"confirmFleetDriver": {provider, ownedRecord},
	"removeFleetDriver":  {provider, ownedRecord},
}
