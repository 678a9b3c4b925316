"""The customers and jobs of Northside Plumbing. All are invented."""
# ruff: noqa: E501

from dataclasses import dataclass

from dev.demo.workspace import DemoCustomer, DemoJob

CUSTOMERS = {
    "Helen Brooks": DemoCustomer(
        "(503) 555-0142",
        "418 Alder Street, Portland, OR",
        "helen.brooks@mail.example",
        "Side gate code 4471. Friendly dog in the yard.",
    ),
    "Riverside Café": DemoCustomer(
        "(503) 555-0177",
        "22 Quay Road, Portland, OR",
        "manager@riversidecafe.example",
        "Work before 7 AM or after 3 PM.",
    ),
    "Oakview Apartments": DemoCustomer(
        "(503) 555-0110",
        "900 Oakview Drive, Portland, OR",
        "office@oakview.example",
        "Keys from the leasing office. Invoices need a PO number.",
    ),
    "Tom Lindqvist": DemoCustomer("(503) 555-0163", "75 Birch Lane, Beaverton, OR"),
    "José Álvarez": DemoCustomer(
        "(971) 555-0128", "1310 Fremont Street, Portland, OR", "jose.alvarez@mail.example"
    ),
    "Bright Smile Dental": DemoCustomer(
        "(503) 555-0195", "56 Market Square, Portland, OR", "front@brightsmile.example"
    ),
    "Grace Kim": DemoCustomer("(971) 555-0184", "2047 Cedar Court, Tigard, OR"),
    "Walter Osei": DemoCustomer("(503) 555-0131", "8 Hillcrest Avenue, Portland, OR"),
    "Harbor Fitness": DemoCustomer(
        "(503) 555-0156", "340 Dock Street, Portland, OR", "ops@harborfitness.example"
    ),
    "Nadia Haddad": DemoCustomer("(971) 555-0119", "631 Willow Way, Milwaukie, OR"),
    "Ben Carver": DemoCustomer("(503) 555-0108", "19 Summit Place, Portland, OR"),
    "Lucy Tran": DemoCustomer("(971) 555-0172", "254 Maple Street, Gresham, OR"),
}


@dataclass(frozen=True)
class WorkType:
    """What one type of job usually takes."""

    tasks: tuple[str, ...]
    # Name, quantity, unit and unit price.
    materials: tuple[tuple[str, str, str, str], ...]
    hours: float


HEATER = WorkType(
    ("Shut off water and gas", "Drain the tank", "Replace the valve", "Test for leaks"),
    (
        ("Pressure relief valve", "1", "pcs", "28.90"),
        ('Copper pipe 3/4"', "6", "ft", "4.35"),
        ("PTFE tape", "1", "roll", "1.80"),
    ),
    2.5,
)
DRAIN = WorkType(
    ("Inspect with the camera", "Clear the line", "Flush and test"),
    (("P-trap kit", "1", "pcs", "14.50"), ("Enzyme drain treatment", "0.5", "gal", "32.00")),
    1.5,
)
FAUCET = WorkType(
    ("Isolate the supply", "Fit the new parts", "Check flow and seals"),
    (("Ceramic cartridge", "1", "pcs", "24.75"), ("Braided supply line", "2", "pcs", "8.40")),
    1.25,
)
TOILET = WorkType(
    ("Pull the toilet", "Replace seal and fill valve", "Reseat and test"),
    (("Wax ring", "1", "pcs", "6.25"), ("Fill valve", "1", "pcs", "17.90")),
    1.75,
)
PIPE = WorkType(
    ("Locate the leak", "Cut out the damaged run", "Fit new pipe", "Pressure test"),
    (
        ('PEX pipe 1/2"', "25", "ft", "0.62"),
        ("Push-fit coupling", "4", "pcs", "7.15"),
        ('Ball valve 1/2"', "1", "pcs", "12.50"),
    ),
    3,
)

# Oldest first, so that job numbers rise with time.
# fmt: off
JOBS = (
    (DemoJob("Walter Osei", "Invoiced", "Water heater, 40 gal", "No hot water since Sunday.", 38, -35), HEATER),
    (DemoJob("Riverside Café", "Invoiced", "Grease trap line", "Floor drain backs up at closing.", 35, -33), DRAIN),
    (DemoJob("Grace Kim", "Invoiced", "Kitchen faucet", "Drips from the spout when off.", 31, -27), FAUCET),
    (DemoJob("Oakview Apartments", "Invoiced", "Toilet, unit 12", "Rocks and leaks at the base.", 28, -25), TOILET),
    (DemoJob("Ben Carver", "Invoiced", "Crawl space supply line", "Split in the frost.", 24, -23), PIPE),
    (DemoJob("Harbor Fitness", "Invoiced", "Locker room showers", "Two mixers run cold.", 21, -17), FAUCET),
    (DemoJob("Lucy Tran", "Done", "Bathtub drain", "Takes twenty minutes to empty.", 17, -14), DRAIN),
    (DemoJob("Bright Smile Dental", "Done", "Staff restroom toilet", "Runs all day.", 14, -11), TOILET),
    (DemoJob("José Álvarez", "Done", "Outdoor spigot", "Leaks inside the wall when open.", 12, -8), PIPE),
    (DemoJob("Oakview Apartments", "Done", "Water heater, unit 4", "Relief valve keeps weeping.", 9, -6), HEATER),
    (DemoJob("Nadia Haddad", "Done", "Laundry standpipe", "Overflows on the spin cycle.", 7, -3), DRAIN),
    (DemoJob("Tom Lindqvist", "In Progress", "Basement repipe", "Galvanized lines are rusted through. Replace with PEX up to the kitchen.", 6, -2), PIPE),
    (DemoJob("Helen Brooks", "In Progress", "Water heater, 50 gal", "Leaking from the relief valve. Water is only lukewarm in the morning.", 4, 0), HEATER),
    (DemoJob("Harbor Fitness", "In Progress", "Shower floor drains", "Standing water in the men's showers.", 4, 2), DRAIN),
    (DemoJob("Riverside Café", "In Progress", "Pre-rinse faucet", "Sprayer leaks at the handle.", 3, 1), FAUCET),
    (DemoJob("Oakview Apartments", "In Progress", "Riser, building B", "Damp patch on the ceiling of unit 7.", 3, 4), PIPE),
    (DemoJob("Grace Kim", "Pending", "Garbage disposal", "Hums but does not turn.", 3, -1), DRAIN),
    (DemoJob("Walter Osei", "Pending", "Upstairs toilet", "Tank refills every few minutes.", 2, 0), TOILET),
    (DemoJob("Bright Smile Dental", "Pending", "Sterilizer room sink", "Low pressure on the hot side.", 2, 2), FAUCET),
    (DemoJob("José Álvarez", "Pending", "Tankless heater", "Yearly descale and inspection.", 2, 5), HEATER),
    (DemoJob("Ben Carver", "Pending", "Sump pump discharge", "Pipe knocks when the pump stops.", 1, 3), PIPE),
    (DemoJob("Lucy Tran", "Pending", "Bathroom faucet", "Install the faucet that she bought.", 1, 9), FAUCET),
    (DemoJob("Nadia Haddad", "Pending", "Main shutoff valve", "Seized. Quote a replacement.", 1), PIPE),
    (DemoJob("Helen Brooks", "Pending", "Kitchen sink drain", "Gurgles when the dishwasher runs.", 0, 6), DRAIN),
    (DemoJob("Oakview Apartments", "Pending", "Toilet, unit 21", "Cracked tank lid, weak flush.", 0, 12), TOILET),
)
# fmt: on

DELETED_JOB = DemoJob("Grace Kim", "Pending", "Garbage disposal", "Entered twice by mistake.", 0)
